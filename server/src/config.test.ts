import { describe, expect, it } from 'vitest';
import { parseConfig, productionConfigSchema } from './config.js';

const requiredVariables = {
  DATABASE_URL: 'postgres://user:secret@127.0.0.1/paperwick',
  PUBLIC_URL: 'https://paperwick.example',
  JWT_SECRET: 'x'.repeat(32),
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'hello@paperwick.example',
  PRICE_FEED_URL: 'http://127.0.0.1:4100',
  NEWS_FEEDS_FILE: 'feeds.json',
};
const parseWith = (variables) => parseConfig(productionConfigSchema, { ...requiredVariables, ...variables });

describe('parseConfig', () => {
  it('applies the defaults', () => {
    expect(parseWith({})).toMatchObject({
      PORT: 4000,
      PRICE_POLL_INTERVAL_SECONDS: 15,
      NEWS_POLL_INTERVAL_SECONDS: 300,
      TRUST_PROXY: 0,
    });
  });

  it.each(Object.keys(requiredVariables))('names %s when every variable is missing', (name) => {
    expect(() => parseConfig(productionConfigSchema, {})).toThrow(`${name} must`);
  });

  it('treats an empty variable as unset', () => {
    expect(parseWith({ PORT: '' }).PORT).toBe(4000);
  });

  it.each(['0', '26', '1.5', 'abc'])('rejects PRICE_POLL_INTERVAL_SECONDS=%s', (value) => {
    expect(() => parseWith({ PRICE_POLL_INTERVAL_SECONDS: value })).toThrow(
      'PRICE_POLL_INTERVAL_SECONDS must be an integer from 1 to 25',
    );
  });

  it('keeps a short JWT_SECRET out of the message', () => {
    expect(() => parseWith({ JWT_SECRET: 'hunter2' })).toThrow(
      /^JWT_SECRET must have 32 characters or more$/,
    );
  });

  it('parses PRICE_FEED_HEADERS as JSON', () => {
    expect(parseWith({ PRICE_FEED_HEADERS: '{"x-key":"abc"}' }).PRICE_FEED_HEADERS).toEqual({
      'x-key': 'abc',
    });
  });

  it('rejects PRICE_FEED_HEADERS that is not JSON', () => {
    expect(() => parseWith({ PRICE_FEED_HEADERS: 'x-key: abc' })).toThrow(
      'PRICE_FEED_HEADERS must be a JSON object',
    );
  });
});
