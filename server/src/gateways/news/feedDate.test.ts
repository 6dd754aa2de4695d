import { describe, expect, it } from 'vitest';
import { parseFeedDate } from './feedDate.js';

describe('parseFeedDate', () => {
  it.each([
    'Tue, 05 Jan 2027 09:30:00 +0000',
    'Tue, 05 Jan 2027 09:30:00 GMT',
    'Tue, 5 Jan 27 04:30 EST',
    '5 January 2027 10:30:00 CET',
    'Sal, 05 Jan 2027 12:30:00 +03:00',
    'Tue, 05 Jan 2027 6:30:00 GMT-0300',
    ' 2027-01-05T09:30:00Z ',
    '2027-01-05T10:30:00.000+01:00',
    '2027-01-05 09:30:00',
  ])('reads "%s"', (text) => {
    expect(parseFeedDate(text)?.toISOString()).toBe('2027-01-05T09:30:00.000Z');
  });

  it.each([
    '',
    'yesterday',
    'volume 12',
    '05/01/2027',
    '31 Feb 2027 10:00 GMT',
    '05 Foo 2027 10:00 GMT',
    '05 Jan 2027 10:00 XYZ',
    '0001-01-01T00:00:00Z',
    'Thu, 01 Jan 1970 00:00:00 +0000',
  ])('returns null for "%s"', (text) => {
    expect(parseFeedDate(text)).toBeNull();
  });
});
