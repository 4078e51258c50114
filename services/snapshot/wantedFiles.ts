import { linkToKeptFile } from "./keptLinks";

/** Most needed first. When a page names too many files, the last are left out. */
const roles = ["picture", "font", "decoration"] as const;

export interface WantedFile {
  url: string;
  role: (typeof roles)[number];
}

/** The link to each file that was kept, by its address on the web. */
export type KeptLinks = ReadonlyMap<string, string>;

/** A change to the page that waits for its files. */
export interface Rewrite {
  files: WantedFile[];
  apply(links: KeptLinks): void;
}

export async function keepMostWanted(
  files: WantedFile[],
  limit: number,
  keepFile: (url: string) => Promise<string | null>,
): Promise<KeptLinks> {
  const ranked = roles.flatMap((role) => files.filter((file) => file.role === role));
  const urls = [...new Set(ranked.map((file) => file.url))].slice(0, limit);
  const links = new Map<string, string>();
  await Promise.all(
    urls.map(async (url) => {
      const path = await keepFile(url);
      if (path) links.set(url, linkToKeptFile(path));
    }),
  );
  return links;
}
