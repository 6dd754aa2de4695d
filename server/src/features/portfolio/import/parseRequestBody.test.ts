import { expect, it } from 'vitest';
import { parseRequestBody } from './parseRequestBody.js';
import { importPreviewRequestSchema } from './schemas.js';

const parseBody = (json: string) => parseRequestBody(Buffer.from(json), importPreviewRequestSchema);
// Several chunks long, with every Base64 character and padding.
const fileBytes = Buffer.from(
  Array.from({ length: 200_002 }, (_, index) => (index * 251 + (index >> 8)) % 256),
);
const base64 = fileBytes.toString('base64');

it.each([
  ['no escape', base64],
  ['escaped slashes', base64.replaceAll('/', '\\/')],
  [
    'Unicode escapes',
    base64.replace(/[+=A-Z]/g, (character) => `\\u00${character.charCodeAt(0).toString(16)}`),
  ],
  ['line breaks', base64.replace(/.{76}/g, '$&\\r\\n')],
])('decodes a file written with %s', (_form, content) => {
  expect(parseBody(`{"fileBase64":"${content}"}`).fileBytes.equals(fileBytes)).toBe(true);
});

it('reads the fields before and after the file', () => {
  expect(
    parseBody('{"fileName":"fileBase64", "fileBase64" : "YQ==","answers":{"skipEstimated":true}}'),
  ).toEqual({
    fileName: 'fileBase64',
    fileBytes: Buffer.from('a'),
    answers: { skipEstimated: true },
  });
});

it.each([
  ['malformed_request', '{"fileBase64":"YQ=='],
  ['malformed_request', '{"fileBase64":"Y\\Q"}'],
  ['invalid_request', ''],
  ['invalid_request', '{"fileBase64":5}'],
  ['invalid_request', `{"fileBase64":"","fileName":"${'a'.repeat(2e6)}"}`],
])('throws %s (case %#)', (code, json) => {
  expect(() => parseBody(json)).toThrow(code);
});
