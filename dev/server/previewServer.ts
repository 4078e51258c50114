import { createServer, type IncomingMessage, type Server, type ServerResponse } from "node:http";
import { dirname } from "node:path";

import send from "send";

import { serveDisk } from "./disk";
import { forwardRequest, forwardSocket } from "./metroProxy";
import { relay } from "./relay";

interface Options {
  metroPort: number;
  /** Holds a folder of files for each browser profile. */
  diskRoot: string;
}

const sqliteFolder = dirname(require.resolve("@sqlite.org/sqlite-wasm/package.json"));

/**
 * This server fetches any address and writes files, so no other site may use it. The Host check
 * stops one whose name resolves to this computer; the Origin check stops one that posts here.
 */
function isFromPreview({ headers, method, socket }: IncomingMessage): boolean {
  const ownHosts = [`localhost:${socket.localPort}`, `127.0.0.1:${socket.localPort}`];
  if (!ownHosts.includes(headers.host ?? "")) return false;
  if (headers.origin === undefined) return method === "GET";
  return headers.origin === `http://${headers.host}`;
}

/** Serves the preview's page, its stand-ins for the phone's HTTP and disk, and Metro's bundle. */
export function createPreviewServer({ metroPort, diskRoot }: Options): Server {
  async function route(request: IncomingMessage, response: ServerResponse): Promise<unknown> {
    if (!isFromPreview(request)) return response.writeHead(403).end("For the preview only.");

    const url = new URL(request.url ?? "/", "http://localhost");
    const sendFile = (root: string, path: string) => send(request, path, { root }).pipe(response);
    if (url.pathname === "/") return sendFile(__dirname, "page.html");
    if (url.pathname.startsWith("/sqlite-wasm/")) return sendFile(sqliteFolder, url.pathname);
    if (url.pathname.startsWith("/disk/")) return serveDisk(diskRoot, url, request, response);
    if (url.pathname === "/relay" && request.method === "POST") return relay(request, response);
    return forwardRequest(metroPort, request, response);
  }

  const server = createServer((request, response) => {
    route(request, response).catch((error: Error) => {
      if (response.headersSent) response.destroy();
      else response.writeHead(500, { "content-type": "text/plain" }).end(error.message);
    });
  });
  return server.on("upgrade", (request, socket) => {
    if (isFromPreview(request)) forwardSocket(metroPort, request, socket);
    else socket.destroy();
  });
}
