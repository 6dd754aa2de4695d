import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { ConfigError } from '../../config.js';
import { LANGUAGES } from '../../i18n/languages.js';
import { readNewsFeedsFile } from './readNewsFeedsFile.js';

it('ships at least two publishers for each language', () => {
  const feeds = readNewsFeedsFile(join(import.meta.dirname, '../../../news-feeds.json'));
  expect(
    LANGUAGES.filter((language) => feeds.filter((feed) => feed.language === language).length < 2),
  ).toEqual([]);
});

it('names the invalid entry', () => {
  const directory = mkdtempSync(join(tmpdir(), 'news-feeds-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const path = join(directory, 'feeds.json');
  writeFileSync(
    path,
    JSON.stringify([{ name: 'Publisher', url: 'ftp://publisher.example/feed', language: 'en' }]),
  );
  expect(() => readNewsFeedsFile(path)).toThrow(/NEWS_FEEDS_FILE[^]*\[0\]\.url/);
});

it('throws a ConfigError for a missing file', () => {
  expect(() => readNewsFeedsFile('missing.json')).toThrow(ConfigError);
});
