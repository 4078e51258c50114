import fc from "fast-check";

import {
  count,
  date,
  htmlText,
  identifier,
  jsonString,
  list,
  oneOrMany,
  read,
  shape,
  text,
  valuesOf,
  webUrl,
} from "./fields";

test("a missing, null or retyped field costs only itself", () => {
  const schema = shape({ title: text, body: text, likes: count, author: shape({ name: text }) });

  expect(read(schema, { title: " Tides ", body: null, author: "fern" })).toStrictEqual({
    title: "Tides",
  });
});

test("fields that the schema does not name are left out", () => {
  const schema = shape({ sizes: list(shape({ width: count })) });

  expect(read(schema, { sizes: [{ width: 8, crop: 1 }], token: "abc" })).toStrictEqual({
    sizes: [{ width: 8 }],
  });
});

test("a list drops the entries that cannot be read", () => {
  expect(read(list(text), ["a", 1, null, " ", "b"])).toEqual(["a", "b"]);
});

test("an id that has lost digits as a number is no id", () => {
  expect(read(list(identifier), [20, "21", 2 ** 60])).toEqual(["20", "21"]);
});

test("a count may be a string, and is never negative or blank", () => {
  expect(read(list(count), [0, "12", "1.2K", -1, "-1", ""])).toEqual([0, 12, 1200]);
});

test("an address must be on the web", () => {
  expect(read(list(webUrl), ["//cdn.example/a", "javascript:run()", "file:///a", "/a"])).toEqual([
    "https://cdn.example/a",
  ]);
});

test("no JSON makes a schema throw", () => {
  const schema = shape({
    a: oneOrMany(shape({ date })),
    b: valuesOf(count),
    c: jsonString(list(text)),
    d: htmlText,
    e: date,
  });

  fc.assert(
    fc.property(fc.jsonValue(), (value) => {
      expect(() =>
        read(schema, { a: value, b: value, c: value, d: value, e: value }),
      ).not.toThrow();
    }),
    { seed: 1 },
  );
});
