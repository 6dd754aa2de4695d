import { describe, expect, it } from 'vitest';
import { parseCoinProfile } from './coinProfileParser.js';

describe('parseCoinProfile', () => {
  it('converts HTML to plain text and keeps the paragraphs', () => {
    const en = 'A <a href="https://example.com">coin</a> &amp; more.\r\n\r\n<script>alert(1)</script>Second.';
    expect(parseCoinProfile({ description: { en } }).descriptions).toEqual({
      en: 'A coin & more.\n\nSecond.',
    });
  });

  it('omits a language that is empty, unsupported or a copy of the English text', () => {
    const description = { en: 'Coin', de: 'Münze', fr: '', es: 'Coin', ja: 'コイン', it: null };
    expect(parseCoinProfile({ description }).descriptions).toEqual({ en: 'Coin', de: 'Münze' });
  });

  it('truncates a description to 4,000 characters', () => {
    const { descriptions } = parseCoinProfile({ description: { en: 'x'.repeat(50_000) } });
    expect(descriptions.en).toHaveLength(4000);
  });

  it('takes the first valid URL of each kind', () => {
    const links = {
      homepage: ['', 'https://coin.example', 'https://other.example'],
      whitepaper: 'http://coin.example/paper.pdf',
      repos_url: { github: ['https://code.example/coin'] },
      subreddit_url: null,
    };
    expect(parseCoinProfile({ links }).links).toEqual([
      { kind: 'website', url: 'https://coin.example/' },
      { kind: 'whitepaper', url: 'http://coin.example/paper.pdf' },
      { kind: 'sourceCode', url: 'https://code.example/coin' },
    ]);
  });

  it.each([
    'javascript:alert(1)',
    'paperwick://sign-in',
    'coin.example',
    'https://a:b@coin.example',
    'https://',
    7,
  ])('drops the link %j', (url) => {
    expect(parseCoinProfile({ links: { homepage: [url] } }).links).toEqual([]);
  });

  it.each([{}, { description: null, links: null }, { description: 'text', links: [] }])(
    'returns an empty profile for %j',
    (body) => {
      expect(parseCoinProfile(body)).toEqual({ descriptions: {}, links: [] });
    },
  );

  it('throws for a body that is not an object', () => {
    expect(() => parseCoinProfile('<html>')).toThrow();
  });
});
