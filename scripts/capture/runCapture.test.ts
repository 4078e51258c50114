import { writeFileSync } from "node:fs";
import { join } from "node:path";

import { articlePage } from "@/test/fakes/Fetcher";
import { temporaryFolder } from "@/test/helpers/temporaryFolder";

import { runCapture, UsageError } from "./runCapture";

const link = "https://example.com/tides";

const entry = (url: string, response: object) => ({ request: { url }, response });
const titled = (title: string) => ({
  status: 200,
  content: { mimeType: "text/html", text: `<title>${title}</title>` },
});

function fileWith(contents: string): string {
  const file = join(temporaryFolder(), "recorded.har");
  writeFileSync(file, contents);
  return file;
}

async function capture(entries: unknown[], links = [link]): Promise<unknown[]> {
  const lines: string[] = [];
  const har = fileWith(JSON.stringify({ log: { entries } }));
  await runCapture(["--har", har, ...links], (line) => lines.push(line));
  return lines.map((line) => JSON.parse(line));
}

test("a line has every key, with null for what is unknown", async () => {
  const { body } = articlePage({ meta: { "article:published_time": "2023-05-04T12:00:00+02:00" } });

  expect(await capture([entry(link, { status: 200, content: { text: body } })])).toEqual([
    {
      kind: "article",
      platform: "example.com",
      status: "saved",
      canonicalUrl: link,
      title: "Tide pools",
      text: expect.stringContaining("The tide goes out"),
      authorName: null,
      authorHandle: null,
      postedAt: "2023-05-04T10:00:00.000Z",
      counts: { likes: null, reposts: null, replies: null, views: null },
      quotedItem: null,
      error: null,
      cleanHtml: expect.stringContaining("<p>The tide goes out"),
      media: [],
    },
  ]);
});

test("each link gets a line, in order, failures too", async () => {
  const lines = await capture(
    [entry(link, { status: 503 })],
    ["tides", link, `${link}/unrecorded`],
  );

  expect(lines).toMatchObject([
    { status: "failed", error: "Not a valid link" },
    { status: "pending", error: expect.stringContaining("503") },
    { status: "failed", error: expect.stringContaining("never existed") },
  ]);
});

describe("a HAR file answers", () => {
  const gbk = [{ name: "Content-Type", value: "text/html; charset=gbk" }];
  const base64 = Buffer.from("<title>\xc2\xcc\xb2\xe8</title>", "latin1").toString("base64");

  test.each([
    [
      "by the exact URL first",
      [entry(`${link}?a=1`, titled("Other")), entry(link, titled("绿茶"))],
    ],
    ["by host and path otherwise", [entry(`${link}?a=1`, titled("绿茶"))]],
    [
      "with a redirect that is only in redirectURL",
      [
        entry(link, { status: 301, redirectURL: "/tea" }),
        entry("https://example.com/tea", titled("绿茶")),
      ],
    ],
    [
      "a repeated request in the recorded order",
      [entry(link, { status: 302, redirectURL: link }), entry(link, titled("绿茶"))],
    ],
    [
      "with bytes from base64",
      [entry(link, { status: 200, headers: gbk, content: { text: base64, encoding: "base64" } })],
    ],
    [
      "with text as it is, whatever its charset was",
      [entry(link, { ...titled("绿茶"), headers: gbk })],
    ],
    [
      "with a body of another length than it had in transit",
      [entry(link, { ...titled("绿茶"), headers: [{ name: "Content-Length", value: "9000" }] })],
    ],
    [
      "past broken and cancelled entries",
      [null, { request: {} }, entry(link, { status: 0 }), entry(link, titled("绿茶"))],
    ],
  ])("%s", async (_name, entries) => {
    expect(await capture(entries)).toMatchObject([{ title: "绿茶" }]);
  });

  test("with the nearest query among several", async () => {
    const entries = [
      entry(`${link}?id=1&key=a`, titled("One")),
      entry(`${link}?id=2&key=a`, titled("Two")),
    ];

    expect(await capture(entries, [`${link}?id=2&key=b`])).toMatchObject([{ title: "Two" }]);
  });
});

test.each([
  ["no URL", () => [], "at least one URL"],
  ["an unknown option", () => ["--fast", link], "--fast"],
  ["a missing file", () => ["--har", join(temporaryFolder(), "none.har"), link], "none.har"],
  ["a file that is no HAR", () => ["--har", fileWith("{}"), link], "not a HAR file"],
])("%s is a usage error", async (_name, args, message) => {
  const run = runCapture(args(), () => {});

  await expect(run).rejects.toThrow(UsageError);
  await expect(run).rejects.toThrow(message);
});
