import { buildSnapshot } from "@/services/snapshot/buildSnapshot";

export const SITE = "https://example.com";

interface TestSnapshot {
  html: string;
  /** The paths on the site that were asked for, in order. */
  files: string[];
  sheets: string[];
}

const pathOf = (url: string) => url.replace(SITE, "");

/** Where a test snapshot links to for the site's file of this name. */
export const kept = (name: string): string => `../../items/one/${name}`;

/** Snapshots a page at /news/tides, on a site that has these sheets and any file but "dead" ones. */
export async function snapshotOf(
  page: string,
  sheetsByPath: Record<string, string> = {},
): Promise<TestSnapshot> {
  const files: string[] = [];
  const sheets: string[] = [];
  const html = await buildSnapshot(
    { url: `${SITE}/news/tides`, html: page },
    {
      async keepFile(url) {
        files.push(pathOf(url));
        const name = new URL(url).pathname.split("/").at(-1);
        return url.includes("dead") ? null : `items/one/${name}`;
      },
      async readStylesheet(url) {
        sheets.push(pathOf(url));
        const text = sheetsByPath[pathOf(url)];
        if (text === undefined) return null;
        return { url, text, visited: [url], status: 200, ok: true, headers: {} };
      },
    },
  );
  return { html, files, sheets };
}
