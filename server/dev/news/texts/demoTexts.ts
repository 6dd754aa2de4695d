import type { Language } from '../../../src/i18n/languages.js';
import type { DemoText } from './demoText.js';
import { de } from './de.js';
import { en } from './en.js';
import { es } from './es.js';
import { fr } from './fr.js';
import { it } from './it.js';
import { nl } from './nl.js';
import { pt } from './pt.js';
import { tr } from './tr.js';

export const DEMO_TEXTS: Record<Language, DemoText> = { en, tr, es, fr, de, it, pt, nl };
