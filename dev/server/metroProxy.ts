import { type IncomingMessage, request as httpRequest, type ServerResponse } from "node:http";
import { connect } from "node:net";
import type { Duplex } from "node:stream";
import { pipeline } from "node:stream/promises";

/** Expo looks for the bundle and its assets on the page's own origin. */
export async function forwardRequest(
  port: number,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<void> {
  const { method, headers, url: path } = request;
  const answer = await new Promise<IncomingMessage>((resolve, reject) => {
    request.pipe(httpRequest({ port, method, headers, path }, resolve).on("error", reject));
  });
  await pipeline(answer, response.writeHead(answer.statusCode ?? 502, answer.headers));
}

/** Carries Fast Refresh's WebSocket. */
export function forwardSocket(port: number, request: IncomingMessage, socket: Duplex): void {
  const headers = Object.entries(request.headers).map(([name, value]) => `${name}: ${value}\r\n`);
  const metro = connect(port);
  metro.write(`GET ${request.url} HTTP/1.1\r\n${headers.join("")}\r\n`);
  pipeline(socket, metro, socket).catch(() => socket.destroy());
}
