import { MB } from "@/lib/limits";
import { createFakeWeb, html, redirect, type Route, unreachable } from "@/test/fakes/Web";

import { createHttp } from "./createHttp";

const link = "https://example.com/a";

function httpFor(routes: Record<string, Route>) {
  const { transport, requests } = createFakeWeb(routes);
  return { ...createHttp(transport, { link }), requests };
}

const redirectWithCookie = (location: string, cookie: string) => ({
  status: 302,
  headers: { location, "set-cookie": cookie },
});

describe("redirects", () => {
  test("are followed, and each address is reported", async () => {
    const http = httpFor({ [link]: redirect("/b"), "https://example.com/b": html("Tides") });

    expect(await http.getText(link)).toMatchObject({
      url: "https://example.com/b",
      visited: [link, "https://example.com/b"],
      text: "Tides",
    });
  });

  test("keep the fragment without sending it", async () => {
    const http = httpFor({ [link]: redirect("/b") });

    expect((await http.getText(`${link}#t=30`)).url).toBe("https://example.com/b#t=30");
    expect(http.requests.map(({ url }) => url)).toEqual([link, "https://example.com/b"]);
  });

  test.each([
    [303, { method: "GET", body: undefined }],
    [307, { method: "POST", body: "q=1" }],
  ])("with status %i continue a POST as %j", async (status, continued) => {
    const http = httpFor({ [link]: { status, headers: { location: "/b" } } });
    await http.getText(link, { method: "POST", body: "q=1" });

    expect(http.requests[1]).toMatchObject(continued);
  });

  test("do not carry the caller's cookie or login to another host", async () => {
    const http = httpFor({ [link]: redirect("https://other.example/") });
    await http.getText(link, { headers: { Cookie: "guest=1", Authorization: "Bearer 1" } });

    expect(http.requests[0]?.headers).toMatchObject({ cookie: "guest=1" });
    expect(http.requests[1]?.headers).not.toHaveProperty("cookie");
    expect(http.requests[1]?.headers).not.toHaveProperty("authorization");
  });
});

describe("a cookie set by a redirect", () => {
  test.each([
    ["goes back to its host", "/b", "a=1; Expires=Wed, 21 Oct 2099 07:28:00 GMT, b=2", "a=1; b=2"],
    ["reaches its domain's other hosts", "//id.example.com/", "a=1; Domain=example.com", "a=1"],
    ["does not reach another site", "//other.example/", "a=1", undefined],
    ["cannot be set for another site", "//other.example/", "a=1; Domain=other.example", undefined],
  ])("%s", async (_name, location, setCookie, sent) => {
    const http = httpFor({ [link]: redirectWithCookie(location, setCookie) });
    await http.getText(link);

    expect(http.requests[1]?.headers.cookie).toBe(sent);
  });

  test("is forgotten when the chain ends", async () => {
    const http = httpFor({ [link]: redirectWithCookie("/b", "a=1") });
    await http.getText(link);
    await http.getText("https://example.com/b");

    expect(http.requests[2]?.headers).not.toHaveProperty("cookie");
  });
});

test("a caller's header replaces the default of the same name", async () => {
  const http = httpFor({});
  await http.getText(link, { headers: { "User-Agent": "Tuckaway" } });

  expect(http.requests[0]?.headers["user-agent"]).toBe("Tuckaway");
});

describe("failures", () => {
  test("a 404 resolves, with its body", async () => {
    const response = await httpFor({ [link]: html("Gone", 404) }).getText(link);

    expect(response).toMatchObject({ ok: false, status: 404, text: "Gone" });
  });

  test.each([408, 429, 500, 503])("a %i is temporary", async (status) => {
    const request = httpFor({ [link]: { status } }).open(link);

    await expect(request).rejects.toMatchObject({ isTemporary: true, status });
  });

  test("an unreachable site is temporary", async () => {
    const request = httpFor({ [link]: unreachable }).open(link);

    await expect(request).rejects.toMatchObject({ isTemporary: true });
  });

  test.each([
    ["120", 120_000],
    ["Thu, 01 Jan 2026 00:00:30 GMT", 30_000],
    ["soon", undefined],
  ])("Retry-After: %s asks for a wait of %s ms", async (header, retryAfterMs) => {
    const now = jest.spyOn(Date, "now").mockReturnValue(Date.UTC(2026, 0, 1));
    const http = httpFor({ [link]: { status: 429, headers: { "retry-after": header } } });

    await expect(http.open(link)).rejects.toMatchObject({ retryAfterMs });
    now.mockRestore();
  });

  test("a body that ends quietly before its declared length is temporary", async () => {
    const http = httpFor({ [link]: { headers: { "content-length": "100" }, body: "Half" } });

    await expect(http.getText(link)).rejects.toMatchObject({ isTemporary: true });
  });

  test("a declared length past the limit is refused unread", async () => {
    const http = httpFor({ [link]: { headers: { "content-length": `${2048 * MB}` }, body: "x" } });
    const response = await http.open(link, { maxBytes: 1024 * MB });
    const onChunk = jest.fn();

    await expect(response.readChunks(onChunk)).rejects.toThrow("larger than the 1 GB limit");
    expect(onChunk).not.toHaveBeenCalled();
  });

  test("an error in storing a chunk is passed on as it is", async () => {
    const response = await httpFor({ [link]: html("Tides") }).open(link);
    const diskFull = new Error("No space left");

    await expect(response.readChunks(() => Promise.reject(diskFull))).rejects.toBe(diskFull);
  });
});

describe("text", () => {
  test.each([
    [
      "by the header's charset",
      "text/html; charset=windows-1251",
      Uint8Array.of(247, 224, 233),
      "чай",
    ],
    ["as UTF-8 when nothing is declared", "text/html", "緑茶", "緑茶"],
    [
      "as UTF-8 when JSON quotes a page",
      "application/json",
      '"<meta charset=gbk>é"',
      '"<meta charset=gbk>é"',
    ],
  ])("is decoded %s", async (_name, type, body, text) => {
    const http = httpFor({ [link]: { headers: { "content-type": type }, body } });

    expect((await http.getText(link)).text).toBe(text);
  });
});
