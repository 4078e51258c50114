import { once } from "node:events";
import { get, type Server } from "node:http";
import type { AddressInfo } from "node:net";

import { startLocalServer } from "@/test/helpers/localServer";
import { temporaryFolder } from "@/test/helpers/temporaryFolder";

import { createPreviewServer } from "./previewServer";

const PROFILE = "00000000-0000-4000-8000-000000000001";

let server: Server;
let origin: string;

beforeEach(async () => {
  const metro = new URL(await startLocalServer((_, response) => response.end("bundle")));
  server = createPreviewServer({ metroPort: Number(metro.port), diskRoot: temporaryFolder() });
  await once(server.listen(0, "127.0.0.1"), "listening");
  origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
});

afterEach(() => server.close().closeAllConnections());

function post(path: string, body: string, headers: HeadersInit = { origin }) {
  return fetch(origin + path, { method: "POST", headers, body });
}

function relay(url: string, headers?: HeadersInit) {
  return post("/relay", JSON.stringify({ url, method: "GET", headers: [] }), headers);
}

test("the relay reports a redirect without following it", async () => {
  const site = await startLocalServer((_, response) =>
    response.writeHead(302, { location: "/b" }).end(),
  );

  const { headers } = await relay(site);

  expect(headers.get("x-site-status")).toBe("302");
  expect(new URLSearchParams(headers.get("x-site-headers")!).get("location")).toBe("/b");
});

test("the relay passes a body on before it has ended", async () => {
  const site = await startLocalServer((_, response) => response.write("start"));

  const { value } = await (await relay(site)).body!.getReader().read();

  expect(new TextDecoder().decode(value)).toBe("start");
});

test("a body that breaks off fails instead of arriving short", async () => {
  let drop = () => {};
  const site = await startLocalServer((_, response) => {
    response.write("start");
    drop = () => response.destroy();
  });
  const response = await relay(site);

  drop();

  await expect(response.text()).rejects.toThrow();
});

test.each<[string, HeadersInit]>([
  ["another site", { origin: "https://other.example" }],
  ["a sandboxed frame", { origin: "null" }],
  ["no page at all", {}],
])("the relay fetches nothing for %s", async (_, headers) => {
  const answer = jest.fn();

  const { status } = await relay(await startLocalServer(answer), headers);

  expect(status).toBe(403);
  expect(answer).not.toHaveBeenCalled();
});

test("a request under another host name is refused", async () => {
  const [response] = await once(get(origin, { headers: { host: "other.example" } }), "response");

  expect(response.statusCode).toBe(403);
});

test("a stored video is served by range, with its type", async () => {
  await post(`/disk/${PROFILE}/a.mp4?action=write`, "0123456789");

  const part = await fetch(`${origin}/disk/${PROFILE}/a.mp4`, { headers: { range: "bytes=2-4" } });

  expect(part.headers.get("content-type")).toBe("video/mp4");
  expect(await part.text()).toBe("234");
});

test("nothing is written outside the profile's folder", async () => {
  const response = await post(`/disk/${PROFILE}/..%2Fa.txt?action=write`, "text");

  expect(await response.text()).toBe("../a.txt is outside the disk.");
});
