import { listReminderTimes } from './dailyReminder';

const NOON_MS = new Date(2027, 2, 20, 12, 0).getTime();
const MIDNIGHT_MS = new Date(2027, 2, 21).getTime();

it('starts today when the time is still ahead', () => {
  expect(listReminderTimes('19:30', NOON_MS, 0)[0]).toEqual(new Date(2027, 2, 20, 19, 30));
});

it('starts tomorrow when the time has passed', () => {
  expect(listReminderTimes('12:00', NOON_MS, 0)[0]).toEqual(new Date(2027, 2, 21, 12, 0));
});

it('skips the rest of a day on which a task is done', () => {
  expect(listReminderTimes('19:30', NOON_MS, MIDNIGHT_MS)[0]).toEqual(new Date(2027, 2, 21, 19, 30));
});

it('keeps a reminder at the first minute of the next day', () => {
  expect(listReminderTimes('00:00', NOON_MS, MIDNIGHT_MS)[0]).toEqual(new Date(2027, 2, 21));
});

it('ends at the same local time on the 30th day', () => {
  expect(listReminderTimes('19:30', NOON_MS, 0).at(-1)).toEqual(new Date(2027, 3, 18, 19, 30));
});
