import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import { parseArgs } from "node:util";

import { INVALID_LINK, toLink } from "@/lib/links";
import { createFetcher } from "@/services/capture/fetcher";
import { createFetchTransport } from "@/services/http/fetchTransport";
import { isTemporaryFailure } from "@/services/http/HttpError";
import type { Transport } from "@/services/seams";

import { createHarTransport, parseHar, type Recording } from "./har";
import { type Outcome, toLine } from "./toLine";

export class UsageError extends Error {}

function readHar(file: string): Recording[] {
  // npm runs scripts from the project's root, and says where the command was typed.
  const recordings = parseHar(readFileSync(resolve(process.env.INIT_CWD ?? "", file), "utf8"));
  if (!recordings) throw new Error(`${file} is not a HAR file: it must be JSON with log.entries.`);
  return recordings;
}

function readArguments(args: string[]): { links: string[]; recordings?: Recording[] } {
  try {
    const options = { har: { type: "string" } } as const;
    const { values, positionals: links } = parseArgs({ args, options, allowPositionals: true });
    if (links.length === 0) throw new Error("Give at least one URL.");
    return { links, recordings: values.har === undefined ? undefined : readHar(values.har) };
  } catch (error) {
    throw new UsageError(String(error).replace(/^\w*Error.*?: /, ""));
  }
}

async function capture(written: string, transport: Transport): Promise<Outcome> {
  const link = toLink(written);
  if (!link) return { kind: "link", status: "failed", error: INVALID_LINK };
  const fetcher = createFetcher(transport);
  try {
    return await fetcher.fetchItem(link);
  } catch (error) {
    if (!isTemporaryFailure(error)) throw error;
    return { ...fetcher.guess(link), status: "pending", error: error.message };
  }
}

/** Runs the Fetcher once on each link, and prints one line of JSON for each, in order. */
export async function runCapture(args: string[], print: (line: string) => void): Promise<void> {
  const { links, recordings } = readArguments(args);
  for (const link of links) {
    const transport = recordings ? createHarTransport(recordings) : createFetchTransport(fetch);
    print(toLine(await capture(link, transport)));
  }
}
