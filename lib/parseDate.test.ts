import { parseDate } from "./parseDate";

test.each([
  ["2023-05-04T10:20:30.500Z", "2023-05-04T10:20:30.500Z"],
  ["2023-05-04T10:20:30+09:00", "2023-05-04T01:20:30Z"],
  ["2023-05-04T10:20:30-0500", "2023-05-04T15:20:30Z"],
  ["2023-05-04 10:20:30", "2023-05-04T10:20:30Z"],
  ["2023-05-04 10:20:30 GMT", "2023-05-04T10:20:30Z"],
  ["2023-05-04", "2023-05-04T00:00:00Z"],
  ["20230504", "2023-05-04T00:00:00Z"],
  ["2023/05/04", "2023-05-04T00:00:00Z"],
  ["May 4, 2023", "2023-05-04T00:00:00Z"],
  ["Monday, September 4th, 2023 3:05 PM", "2023-09-04T15:05:00Z"],
  ["Wed, 27 Oct 2021 16:00:23 +0000", "2021-10-27T16:00:23Z"],
  ["Wed, 27 Oct 2021 16:00:23 PDT", "2021-10-27T23:00:23Z"],
  ["Wed Dec 18 00:00:08 +0800 2024", "2024-12-17T16:00:08Z"],
  [1683195630, "2023-05-04T10:20:30Z"],
  ["1683195630", "2023-05-04T10:20:30Z"],
  [1683195630500, "2023-05-04T10:20:30.500Z"],
])("%p is %s", (value, iso) => {
  expect(parseDate(value)).toBe(Date.parse(iso));
});

test("a date without a zone is read at the offset that the caller assumes", () => {
  expect(parseDate("2025. 1. 9. 0:10", "+0900")).toBe(Date.parse("2025-01-08T15:10:00Z"));
});

test.each(["", "soon", "2023", "2023-13-45", null, undefined, {}, NaN])(
  "%p is no date",
  (value) => {
    expect(parseDate(value)).toBeUndefined();
  },
);

test.each([0, -1, 1e18, "0001-01-01T00:00:00Z", "1970-01-01T00:00:00Z", "9999-12-31"])(
  "the placeholder %p is no date",
  (value) => {
    expect(parseDate(value)).toBeUndefined();
  },
);
