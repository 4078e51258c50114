import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";

export interface Site {
  /** Serves content at a path, and returns its link. */
  serve(path: string, contentType: string, body: string | Uint8Array): string;
  /** The paths asked for so far. */
  requests: string[];
  stop(): void;
}

/** A website on loopback for a journey to save from. */
export async function startSite(): Promise<Site> {
  const pages = new Map<string, { contentType: string; body: string | Uint8Array }>();
  const requests: string[] = [];
  const server = createServer(({ url = "" }, response) => {
    requests.push(url);
    const page = pages.get(url);
    if (page) response.setHeader("content-type", page.contentType).end(page.body);
    else response.writeHead(404).end();
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;

  return {
    requests,
    serve(path, contentType, body) {
      pages.set(path, { contentType, body });
      return `http://127.0.0.1:${port}${path}`;
    },
    stop: () => server.close().closeAllConnections(),
  };
}
