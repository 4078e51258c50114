import { best, parseCount, parseDuration, total } from "./numbers";

test.each([
  ["1,204 likes", 1204],
  ["5 012 subscribers", 5012],
  ["12 members", 12],
  ["1.2K", 1200],
  ["1,2K", 1200],
  ["5.83M", 5_830_000],
  ["3万", 30_000],
  ["10+", 10],
  ["Like", undefined],
])("the count %p is %p", (written, count) => {
  expect(parseCount(written)).toBe(count);
});

test.each([
  ["90", 90],
  ["1:05", 65],
  ["1:02:03", 3723],
  ["1h2m3s", 3723],
  ["PT12M19S", 739],
  ["", undefined],
  ["3 days", undefined],
])("the duration %p is %p seconds", (written, seconds) => {
  expect(parseDuration(written)).toBe(seconds);
});

test("a total of unknown counts is unknown, not zero", () => {
  expect(total([undefined])).toBeUndefined();
});

test("among variants without a score, the first is best", () => {
  expect(best(["first", "second"], () => undefined)).toBe("first");
});
