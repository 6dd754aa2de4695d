/** The UTC calendar date of `time`, which the date formatters print as the same day in every time zone. */
export function toUtcDate(time: number | string): string {
  return new Date(time).toISOString().slice(0, 10);
}
