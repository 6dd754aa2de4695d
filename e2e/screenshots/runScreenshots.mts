import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';
import { LANGUAGES } from '../../src/i18n/languages';

const { values, positionals: namePatterns } = parseArgs({
  allowPositionals: true,
  options: {
    language: { type: 'string', default: 'en' },
    theme: { type: 'string', default: 'dark' },
    width: { type: 'string', default: '390' },
    height: { type: 'string', default: '844' },
    scale: { type: 'string', default: '1' },
    'font-scale': { type: 'string', default: '1' },
  },
});

const options = {
  languages: values.language === 'all' ? LANGUAGES : values.language.split(','),
  themes: values.theme.split(','),
  widths: values.width.split(',').map(Number),
  height: Number(values.height),
  scale: Number(values.scale),
  fontScale: Number(values['font-scale']),
};

const { status } = spawnSync(
  'playwright',
  ['test', '--config', 'e2e/screenshots/playwright.config.ts', '--grep', namePatterns.join('|') || '.'],
  { stdio: 'inherit', env: { ...process.env, SCREENSHOT_OPTIONS: JSON.stringify(options) } },
);
process.exit(status ?? 1);
