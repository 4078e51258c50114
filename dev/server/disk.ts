import { existsSync } from "node:fs";
import * as fs from "node:fs/promises";
import type { IncomingMessage, ServerResponse } from "node:http";
import { join, resolve } from "node:path";
import { buffer } from "node:stream/consumers";

import send from "send";

import { createNodeFiles } from "@/test/fakes/Files";

export interface FileDetails {
  size: number;
  modifiedAt: number;
}

/** What each action answers. */
export interface DiskResults {
  /** Null when nothing is there. */
  details: FileDetails | null;
  list: string[];
  freeBytes: number;
  write: void;
  /** Takes a position. */
  writeAt: void;
  /** Takes the new path. */
  move: void;
  remove: void;
  /** Takes a folder of this computer, and makes the path lead to it. */
  link: void;
}

type Actions = { [Name in keyof DiskResults]: (argument: string) => Promise<DiskResults[Name]> };

function checked(path: string): string {
  if (path.split(/[/\\]/).includes("..")) throw new Error(`${path} is outside the disk.`);
  return path;
}

function actionsOn(root: string, path: string, body: Buffer): Actions {
  const files = createNodeFiles(root);
  const fullPath = join(root, path);
  return {
    list: () => files.list(path),
    freeBytes: () => files.freeBytes(),
    write: () => files.write(path, body),
    move: (to) => files.move(path, checked(to)),
    remove: () => files.remove(path),
    async details() {
      if (!existsSync(fullPath)) return null;
      const { size, mtime } = await fs.stat(fullPath);
      return { size, modifiedAt: mtime.getTime() };
    },
    async writeAt(position) {
      const file = await fs.open(fullPath, "r+");
      await file.write(body, 0, body.length, Number(position)).finally(() => file.close());
    },
    link: (folder) => fs.symlink(resolve(folder), fullPath, "junction"),
  };
}

/**
 * Serves /disk/<profile>/<path>. A GET reads the file; a POST runs the action that its query
 * names. The profile is a random id that only its own browser knows.
 */
export async function serveDisk(
  diskRoot: string,
  { pathname, searchParams }: URL,
  request: IncomingMessage,
  response: ServerResponse,
): Promise<unknown> {
  const [, profile, encodedPath = ""] = pathname.match(/^\/disk\/([\w-]{36})\/(.*)$/) ?? [];
  if (!profile) return response.writeHead(404).end();
  const root = join(diskRoot, profile);

  if (request.method === "GET") {
    // In a tab of its own, a site's SVG could otherwise run scripts as the preview.
    const inOwnTab = request.headers["sec-fetch-dest"] === "document";
    if (inOwnTab) response.setHeader("content-security-policy", "sandbox");
    return send(request, encodedPath, { root, dotfiles: "allow", index: false }).pipe(response);
  }

  await fs.mkdir(root, { recursive: true });
  const path = checked(decodeURIComponent(encodedPath));
  const actions = new Map(Object.entries(actionsOn(root, path, await buffer(request))));
  const action = actions.get(searchParams.get("action") ?? "");
  if (!action) return response.writeHead(400).end("No such action.");
  return response.end(JSON.stringify((await action(searchParams.get("argument") ?? "")) ?? null));
}
