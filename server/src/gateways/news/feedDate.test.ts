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
    '2027/01/05 12:30 GMT+3',
    'Tue, 05 Jan 2027, 09:30',
    'Tue, Jan 05 2027 09:30:00 GMT',
    'Tue Jan 05 2027 10:30:00 GMT+0100 (Central European Standard Time)',
    'January 5th, 2027 at 4:30 a.m. EST',
    'Tue, 05 Jan 2027 12:30 AM -0900',
    'Tue, 05 Jan 2027 12:30 PM +0300',
    'Tue, Jan 05 2027 06:30:00 PM +09:00',
    'Dienstag, 5. Januar 2027 um 10:30 Uhr MEZ',
    '05.01.2027 - 09:30',
    'mar, 05 ene 2027 09:30:00 +0000',
    'terça-feira, 5 de janeiro de 2027 06:30 BRT',
    'mar. 5 janv. 2027 à 10:30 CET',
    '5 Ocak 2027 Salı 12:30 +0300',
  ])('reads "%s"', (text) => {
    expect(parseFeedDate(text)?.toISOString()).toBe('2027-01-05T09:30:00.000Z');
  });

  it.each([
    ['08 Dez 2026', '2026-12-08'],
    ['08 Mär 2026', '2026-03-08'],
    ['08 Mrz 2026', '2026-03-08'],
    ['08 mrt 2026', '2026-03-08'],
    ['08 ŞUBAT 2026', '2026-02-08'],
    ['08 Ağu 2026', '2026-08-08'],
    ['08 mag 2026', '2026-05-08'],
    ['08 out 2026', '2026-10-08'],
    ['08 juil. 2026', '2026-07-08'],
    ['Sept. 8, 2026', '2026-09-08'],
    ['01/25/2026', '2026-01-25'],
    ['25/01/2026', '2026-01-25'],
  ])('reads the month of "%s"', (text, expected) => {
    expect(parseFeedDate(text)).toEqual(new Date(expected));
  });

  it.each([
    '',
    '08 jui 2026',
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
