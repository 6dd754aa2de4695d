import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';

const MONTH_NAMES = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];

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
    TRT: '+03',
    BRT: '-03',
  }),
);

const RFC_822_DATE_PATTERN = /^(?:\p{L}+\.?,?\s*)?(\d{1,2})\s+([a-z]{3})[a-z]*\s+(\d{4}|\d{2})\b/iu;
const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}/;
const TIME_PATTERN =
  /^(?:[T\s]\s*(\d{1,2})(:\d{2}(?::\d{2}(?:\.\d+)?)?)\s*(?:(?:GMT|UTC)?([+-]\d{2}(?::?\d{2})?)|([A-Z]+))?)?$/i;

function convertToIsoDate(_match: string, day: string, monthName: string, year: string): string {
  const month = String(MONTH_NAMES.indexOf(monthName.toLowerCase()) + 1);
  return `${year.padStart(4, '20')}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
}

/**
 * Reads an RFC 822 or ISO 8601 date, as UTC when it has no zone, and returns null for anything
 * else. `Date.parse` is unsuitable: it reads "volume 12" as a date, and uses the server's zone.
 */
export function parseFeedDate(text: string): Date | null {
  const normalizedText = text.trim().replace(RFC_822_DATE_PATTERN, convertToIsoDate);
  const isoDate = ISO_DATE_PATTERN.exec(normalizedText)?.[0];
  const timeMatch = isoDate && TIME_PATTERN.exec(normalizedText.slice(isoDate.length));
  if (!timeMatch) return null;

  const [, hour = '0', minuteAndSecond = ':00', numericOffset, zoneName = 'Z'] = timeMatch;
  const offset = numericOffset ?? ZONE_OFFSETS.get(zoneName.toUpperCase());
  if (offset === undefined) return null;

  const date = parseISO(`${isoDate}T${hour.padStart(2, '0')}${minuteAndSecond}${offset}`);
  // Publishing systems write the Unix epoch or year 1 for a date that is not set.
  return isValid(date) && date.getTime() > 0 && date.getUTCFullYear() <= 9999 ? date : null;
}
