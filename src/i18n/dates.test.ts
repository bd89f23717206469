import { formatDay, formatElapsedTime } from "./dates";

it.each([
  ["2027-01-08T00:01", "Today"],
  ["2027-01-07T23:59", "Yesterday"],
  ["2027-01-04T12:00", "Monday"],
  ["2027-01-01T12:00", "January 1, 2027"],
])("formats %s as %s on 8 January", (date, expected) => {
  jest.useFakeTimers({ now: new Date("2027-01-08T09:00") });

  expect(formatDay(date)).toBe(expected);
});

it.each([
  [7_900, "0:07"],
  [768_000, "12:48"],
  [3_900_000, "1:05:00"],
])("formats %d ms as %s", (durationMs, expected) => {
  expect(formatElapsedTime(durationMs)).toBe(expected);
});
