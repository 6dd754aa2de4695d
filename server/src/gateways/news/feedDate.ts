import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { findMonthNumber } from './monthNames.js';

/** The zones of RFC 822, and those of the countries whose languages the app supports. */
const ZONE_OFFSETS = new Map(
  Object.entries({
    Z: 'Z',
    UT: 'Z',
    UTC: 'Z',
    GMT: 'Z',
    EST: '-05',
    EDT: '-04',
    CST: '-06',
    CDT: '-05',
    MST: '-07',
    MDT: '-06',
    PST: '-08',
    PDT: '-07',
    WET: 'Z',
    WEST: '+01',
    BST: '+01',
    CET: '+01',
    CEST: '+02',
    MEZ: '+01',
    MESZ: '+02',
    TRT: '+03',
    BRT: '-03',
  }),
);

const MAX_DATE_LENGTH = 100;

/** Each pattern matches from the start of the text, and allows a weekday before the date. */
const DATE_PATTERNS = [
  // "2027-01-08", "2027/01/08"
  /^(?<year>\d{4})[-/](?<month>\d{2})[-/](?<day>\d{2})/,
  // "Fri, 08 Jan 2027", "8. Januar 2027", "8 de enero de 2027"
  /^\D*(?<day>\d{1,2})(?:\.|st|nd|rd|th|er)?[ -](?:de )?(?<month>\p{L}+)\.?,?[ -](?:de )?(?<year>\d{4}|\d{2})\b/iu,
  // "Fri, Jan 08 2027", "January 8th, 2027"
  /^(?:\D*[ ,])?(?<month>\p{L}+)\.? (?<day>\d{1,2})(?:st|nd|rd|th)?,? (?<year>\d{4})\b/iu,
  // "08.01.2027"
  /^\D*(?<day>\d{1,2})\.(?<month>\d{1,2})\.(?<year>\d{4})\b/,
  // "25/01/2027" and "01/25/2027". With a day up to 12 the order is unknown.
  /^\D*(?<day>1[3-9]|[23]\d)[-/](?<month>\d{1,2})[-/](?<year>\d{4})\b/,
  /^\D*(?<month>\d{1,2})[-/](?<day>1[3-9]|[23]\d)[-/](?<year>\d{4})\b/,
];
/** Words such as "at" or "à" can precede the time, and a comment such as "(CET)" can follow the zone. */
const TIME_PATTERN =
  /^(?:\D+(?<hour>\d{1,2})(?<minuteAndSecond>:\d{2}(?::\d{2}(?:\.\d+)?)?) ?(?:(?<dayPeriod>[AP])\.? ?M\b\.?|Uhr|uur)? ?(?:(?:GMT|UTC)?(?<numericOffset>[+-]\d{1,2}(?::?\d{2})?)|(?<zoneName>[A-Z]+))?(?: \(.*\))?)?$/i;

/** Returns the date in ISO 8601 form and the text after it. */
function readDate(text: string): { isoDate: string; timeText: string } | null {
  const match = DATE_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean);
  if (!match) return null;
  const { year = '', month = '', day = '' } = match.groups ?? {};
  const monthNumber = Number(month) || findMonthNumber(month);
  if (!monthNumber) return null;
  return {
    isoDate: `${year.padStart(4, '20')}-${padToTwoDigits(monthNumber)}-${padToTwoDigits(day)}`,
    timeText: text.slice(match[0].length),
  };
}

const padToTwoDigits = (value: number | string) => String(value).padStart(2, '0');

function convertTo24Hour(hour: number, dayPeriod: string | undefined): number {
  if (!dayPeriod || hour > 12) return hour;
  return (hour % 12) + (dayPeriod.toUpperCase() === 'P' ? 12 : 0);
}

/** Returns the time and its offset in ISO 8601 form. An empty `text` is midnight. */
function readTime(text: string): string | null {
  const groups = TIME_PATTERN.exec(text)?.groups;
  if (!groups) return null;
  const { hour = '0', minuteAndSecond = ':00', dayPeriod, numericOffset, zoneName = 'Z' } = groups;
  // "GMT+3" has a one-digit hour.
  const offset =
    numericOffset?.replace(/(?<=[+-])(?=\d(:?\d{2})?$)/, '0') ?? ZONE_OFFSETS.get(zoneName.toUpperCase());
  if (offset === undefined) return null;
  return `${padToTwoDigits(convertTo24Hour(Number(hour), dayPeriod))}${minuteAndSecond}${offset}`;
}

/**
 * Reads a date in a supported language, as UTC when it has no zone, and returns null for an unknown or ambiguous
 * form. `Date.parse` is unsuitable: it reads "volume 12" as a date, and uses the server's zone.
 */
export function parseFeedDate(text: string): Date | null {
  const normalizedText = text.normalize('NFC').replace(/\s+/g, ' ').trim();
  const dateParts = normalizedText.length <= MAX_DATE_LENGTH ? readDate(normalizedText) : null;
  const isoTime = dateParts && readTime(dateParts.timeText);
  if (!isoTime) return null;

  const date = parseISO(`${dateParts.isoDate}T${isoTime}`);
  // Publishing systems write the Unix epoch or year 1 for a date that is not set.
  return isValid(date) && date.getTime() > 0 && date.getUTCFullYear() <= 9999 ? date : null;
}
