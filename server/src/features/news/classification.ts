import type { Language } from '../../i18n/languages.js';
import { compilePhrases, normalizePhrase } from './words.js';

type PhrasesByLanguage = Partial<Record<Language, string>>;

/** Publishers in every language also use the English terms, so each pattern includes them. */
function createMatcher(phrases: PhrasesByLanguage & { en: string }) {
  const patterns = new Map(
    Object.entries(phrases).map(([language, text]) => [language, compilePhrases(text)]),
  );
  return (text: string, language: Language) => {
    const phrase = normalizePhrase(text);
    return ['en', language].some((key) => patterns.get(key)?.test(phrase));
  };
}

const hasAnalysisTerm = createMatcher({
  en: 'analysis, analyst*, opinion, price outlook, market outlook, forecast*, price prediction*, deep dive, explainer, explained, experts weigh in',
  tr: 'analiz*, analist*, tahmin*, yorum*, görüş',
  es: 'análisis, analista*, opinión, pronóstico*, previsión, predicción',
  fr: 'analyse*, analyste*, prévision*, décryptage, tribune',
  de: 'analyse*, kursanalyse, marktanalyse, prognose*, kursprognose, kommentar, meinung*, ausblick',
  it: 'analisi, analist*, opinione, previsione, previsioni, approfondiment*',
  pt: 'análise*, analista*, opinião, previsão, previsões',
  nl: 'analyse*, analist*, koersanalyse, koersverwachting, opinie, voorspelling*',
});

export function isAnalysis({
  title,
  categories,
  url,
  language,
}: {
  title: string;
  categories: string[];
  url: string;
  language: Language;
}): boolean {
  const sections = new URL(url).pathname.split('/').filter(Boolean).slice(0, -1);
  return [title, ...categories, ...sections].some((text) => hasAnalysisTerm(text, language));
}

const BREAKING_LABELS = new Set(
  [
    'breaking',
    'breaking news',
    'just in',
    'urgent',
    'son dakika',
    'flaş',
    'última hora',
    'último minuto',
    'urgente',
    'dernière minute',
    'flash info',
    'eilmeldung',
    'eil',
    "ultim'ora",
    'ultima ora',
    'plantão',
    'brekend',
    'brekend nieuws',
  ].map(normalizePhrase),
);
/** The text before the first colon, bar, closing bracket, exclamation mark or spaced dash. */
const TITLE_LABEL_PATTERN = /^(.+?)(?:[:|\])!–—]| - |\s\+{2,})/;
/** What remains between a label and the headline. A sign before a figure belongs to the headline. */
const LABEL_SEPARATOR_PATTERN = /^(?:[\s:|!–—]|[-+](?!\d))+/;

/** True for a label such as "BREAKING:" or such a category, not for "Bitcoin is breaking out". */
export function isMarkedBreaking({ title, categories }: { title: string; categories: string[] }): boolean {
  const label = TITLE_LABEL_PATTERN.exec(title)?.[1] ?? '';
  return [label, ...categories].some((text) => BREAKING_LABELS.has(normalizePhrase(text)));
}

/** Removes a leading label such as "BREAKING:", which the app shows as a badge and a push has in its title. */
export function removeBreakingLabel(title: string): string {
  const [prefix = '', label = ''] = TITLE_LABEL_PATTERN.exec(title) ?? [];
  if (!BREAKING_LABELS.has(normalizePhrase(label))) return title;
  const headline = title.slice(prefix.length).replace(LABEL_SEPARATOR_PATTERN, '');
  return headline === '' ? title : removeBreakingLabel(headline);
}

const MAJOR_EVENT_MATCHERS = Object.entries({
  hack: createMatcher({
    en: 'hack, hacks, hacked, exploit, exploited, drained, stolen, theft, heist, breached, security breach, 51 attack',
    tr: 'hacklen*, saldırı*, çalın*',
    es: 'hackeo, hackead*, hackean, robo, robad*, roban',
    fr: 'piratage, piraté*, hacké*, volés, dérobé*',
    de: 'gehackt, hackerangriff, gestohlen, diebstahl',
    it: 'hackerat*, attacco hacker, rubat*, furto',
    pt: 'hackead*, ataque hacker, roubo, roubad*',
    nl: 'gehackt, gestolen, diefstal',
  }),
  halt: createMatcher({
    en: 'halt, halts, halted, outage, suspends, pauses withdrawals, freezes withdrawals, goes offline, went offline, stops producing blocks',
    tr: 'durdur*, askıya, kesinti*',
    es: 'suspende*, detiene, paraliza*',
    fr: 'suspend, suspendu*, panne, interrompt',
    de: 'stoppt, gestoppt, ausgesetzt, ausfall',
    it: 'sospende, sospes*, interruzione',
    pt: 'suspende*, interrompe, paralisa*',
    nl: 'stilgelegd, legt stil, opgeschort, storing, pauzeert',
  }),
  ban: createMatcher({
    en: 'ban, bans, banned, outlaws, sanctions, sanctioned',
    tr: 'yasak*, yaptırım*',
    es: 'prohíbe, prohibición, sanciona',
    fr: 'interdit, interdiction, sanctionne',
    de: 'verbot, verbietet, verboten, sanktionen',
    it: 'vieta, divieto, sanzioni',
    pt: 'proíbe, proibição, sanções',
    nl: 'verbod, verbiedt, sancties',
  }),
  approval: createMatcher({
    en: 'approves, approved, approval, approvals, greenlights, signs into law',
    tr: 'onay*',
    es: 'aprueba, aprobad*, aprobación',
    fr: 'approuve*, approbation, feu vert',
    de: 'genehmigt, genehmigung, zulassung, grünes licht',
    it: 'approva, approvat*, approvazione, via libera',
    pt: 'aprova, aprovad*, aprovação',
    nl: 'keurt, goedgekeurd, goedkeuring, groen licht',
  }),
  insolvency: createMatcher({
    en: 'bankrupt*, insolven*, chapter 11',
    tr: 'iflas*, konkordato',
    es: 'quiebra, bancarrota',
    fr: 'faillite, insolvab*',
    de: 'pleite, bankrott',
    it: 'bancarotta, fallimento',
    pt: 'falência, recuperação judicial',
    nl: 'failliet, faillissement',
  }),
  depeg: createMatcher({
    en: 'depeg*, de peg*, loses peg, loses its peg, loses dollar peg',
    tr: 'sabitliğini kaybet*',
    es: 'pierde la paridad, pierde su paridad',
    fr: 'perd sa parité, perd son ancrage',
    de: 'verliert dollarbindung, verliert bindung',
    it: "perde l'ancoraggio, perde la parità",
    pt: 'perde a paridade, perde paridade',
    nl: 'verliest koppeling',
  }),
});

/** The event is requested, possible or denied: "seeks approval", "could ban". */
const hasSpeculationTerm = createMatcher({
  en: 'seek*, pursu*, applies, apply, application, await*, pending, could, might, odds, propos*, urges, calls for, denies, rules out, how to, rumor*, rumour*, anniversary',
  tr: 'başvur*, bekleniyor, olabilir, yalanla*',
  es: 'solicita, busca, podría, propone, niega',
  fr: 'demande, pourrait, propose, dément',
  de: 'beantragt, könnte, fordert, dementiert',
  it: 'chiede, potrebbe, propone, smentisce',
  pt: 'pede, busca, pode, propõe, nega',
  nl: 'vraagt, mogelijk, wil, ontkent',
});

/** The ban is a penalty for one person. */
const hasPersonalBanTerm = createMatcher({
  en: 'industry ban, from the industry, director ban, lifetime, for life',
  tr: 'ömür boyu, meslekten',
  es: 'de por vida, inhabilita*',
  fr: "à vie, interdiction d'exercer",
  de: 'lebenslang*',
  it: 'a vita, interdizione',
  pt: 'vitalíci*, inabilita*',
  nl: 'levenslang*',
});

/** The kind of major event that `title` reports as having happened, or null. */
export function findMajorEvent(title: string, language: Language): string | null {
  if (title.includes('?') || hasSpeculationTerm(title, language)) return null;
  const event = MAJOR_EVENT_MATCHERS.find(([, hasTerm]) => hasTerm(title, language))?.[0] ?? null;
  return event === 'ban' && hasPersonalBanTerm(title, language) ? null : event;
}
