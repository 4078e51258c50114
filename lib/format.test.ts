import { formatAge, formatBytes, formatCount, formatDuration, formatItemCount } from "./format";

const now = new Date(2026, 5, 20, 12).getTime();

test.each([
  [new Date(2026, 5, 20, 12), "now"],
  [new Date(2026, 5, 20, 11, 55), "5m"],
  [new Date(2026, 5, 20, 9), "3h"],
  [new Date(2026, 5, 18, 12), "2d"],
  [new Date(2026, 4, 4), "May 4"],
  [new Date(2023, 4, 4), "May 4, 2023"],
])("the age of %s is %s", (date, age) => {
  expect(formatAge(date.getTime(), now)).toBe(age);
});

test.each([
  [0, "0"],
  [999, "999"],
  [1290, "1.2K"],
  [999_999, "999K"],
  [3_000_000, "3M"],
])("a count of %i reads %s", (count, text) => {
  expect(formatCount(count)).toBe(text);
});

test("a size takes the largest unit that fits", () => {
  expect([512, 1536, 5 * 1024 ** 3].map(formatBytes)).toEqual(["512 B", "1.5 KB", "5 GB"]);
});

test("a duration shows hours only when it has them", () => {
  expect([65.9, 3725].map(formatDuration)).toEqual(["1:05", "1:02:05"]);
});

test("a list's count says when there are more than were counted", () => {
  expect([1, 999, 1000].map(formatItemCount)).toEqual(["1 item", "999 items", "999+ items"]);
});
