import type { RequestListener } from "node:http";
import { Readable } from "node:stream";
import { setTimeout as pause } from "node:timers/promises";
import { gzipSync } from "node:zlib";

import { createFetchTransport } from "@/services/http/fetchTransport";
import { articlePage } from "@/test/fakes/Fetcher";
import { jpeg } from "@/test/fakes/Web";
import { startLocalServer } from "@/test/helpers/localServer";

import { createFetcher } from "./fetcher";

const asHtml = { "content-type": "text/html" };
const { body: article = "" } = articlePage();

async function fetchFrom(server: RequestListener) {
  const origin = await startLocalServer(server);
  return createFetcher(createFetchTransport(fetch)).fetchItem(`${origin}/tides`);
}

afterEach(() => jest.useRealTimers());

test("a compressed page behind a cookie check is saved", async () => {
  const capture = await fetchFrom(({ headers }, response) => {
    if (headers.cookie === "a=1; b=2") {
      response.writeHead(200, { ...asHtml, "content-encoding": "gzip" }).end(gzipSync(article));
    } else {
      response.writeHead(302, { location: "/tides", "set-cookie": ["a=1", "b=2"] }).end();
    }
  });

  expect(capture).toMatchObject({ kind: "article", status: "saved" });
});

test("a body that is cut off is tried again, not saved", async () => {
  const capture = fetchFrom((_request, response) => {
    response.writeHead(200, asHtml).write(article, () => response.destroy());
  });

  await expect(capture).rejects.toMatchObject({
    isTemporary: true,
    message: "The connection dropped before everything arrived.",
  });
});

test("a slow drip times out", async () => {
  jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask"] });
  let isWaiting = true;
  const capture = fetchFrom(async (_request, response) => {
    response.writeHead(200, asHtml);
    while (isWaiting) {
      response.write(".");
      jest.advanceTimersByTime(1000);
      await pause(5);
    }
  }).finally(() => (isWaiting = false));

  await expect(capture).rejects.toThrow("The site took too long to answer.");
});

test("an endless body is refused at the size limit", async () => {
  function* forever() {
    while (true) yield "<p>More</p>".repeat(10_000);
  }
  const capture = await fetchFrom((_request, response) => {
    Readable.from(forever()).pipe(response.writeHead(200, asHtml));
  });

  expect(capture).toMatchObject({ status: "failed", error: "It's larger than the 10 MB limit." });
});

test("a redirect loop fails", async () => {
  const capture = await fetchFrom((_request, response) => {
    response.writeHead(302, { location: "/tides" }).end();
  });

  expect(capture).toMatchObject({ status: "failed", error: "The link redirects too many times." });
});

test("bytes that are labelled as a page are not kept as text", async () => {
  const capture = await fetchFrom((_request, response) => {
    response.writeHead(200, asHtml).end(jpeg.body);
  });

  expect(capture).toMatchObject({
    status: "failed",
    error: expect.stringContaining("kind of file"),
  });
});

test.each(["text/plain", "application/octet-stream"])(
  "a page that is labelled %s is read",
  async (type) => {
    const capture = await fetchFrom((_request, response) => {
      response.writeHead(200, { "content-type": type }).end(article);
    });

    expect(capture).toMatchObject({ kind: "article", status: "saved" });
  },
);

test("10,000 nested elements are refused", async () => {
  const capture = await fetchFrom((_request, response) => {
    response.writeHead(200, asHtml).end(`${"<div>".repeat(10_000)}Deep${"</div>".repeat(10_000)}`);
  });

  expect(capture).toMatchObject({ status: "failed", error: expect.stringContaining("too deeply") });
});
