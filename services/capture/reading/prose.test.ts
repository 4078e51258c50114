import { parseFragment } from "./markup";
import { proseOf } from "./prose";

const ADDRESS = "https://tides.example/tables/may";
const linkedAs = (label: string) => proseOf(parseFragment(`See <a href="${ADDRESS}">${label}</a>`));

test("an address that was cut is made whole", () => {
  expect(linkedAs("tides.example/tab…")).toEqual({ text: `See ${ADDRESS}`, links: [] });
});

test("a link behind words is kept beside the text", () => {
  expect(linkedAs("the tables")).toEqual({
    text: "See the tables",
    links: [{ url: ADDRESS, title: "the tables" }],
  });
});

test.each(["@fern", "#tides", "r/tides", "tides.example/tables/may"])(
  "%s stays as it was written",
  (label) => {
    expect(linkedAs(label)).toEqual({ text: `See ${label}`, links: [] });
  },
);

test("escaped markup stays text", () => {
  expect(proseOf(parseFragment("<p>&lt;b&gt; &amp;amp;</p>")).text).toBe("<b> &amp;");
});
