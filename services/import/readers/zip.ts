import JSZip from "jszip";

import { limits, MB } from "@/lib/limits";
import { createPacer } from "@/lib/pacer";
import { Refusal } from "@/lib/Refusal";
import { MANIFEST_PATH } from "@/services/export/format";
import { decodeText } from "@/services/http/decodeText";
import { unpack } from "@/services/zip/streams";

const TEXT_FILE = /\.(csv|tsv|txt|md|html?|json)$/i;
const SYSTEM_FILE = /(^|\/)(\.|__MACOSX\/)/;
/** Reddit, Mastodon and browsers also pack votes, likes or history, whose links are not saves. */
const NAMED_AS_SAVES = /(^|\/)(saved_posts|saved_comments|bookmarks)\.\w+$/i;
const ARTICLE = /(?:^|\/)content\/([^/]+)\.html$/i;

export interface Unzipped {
  lists: string[];
  /** The articles that came with the lists, by file name. */
  articles: Map<string, string>;
}

const depthOf = (file: JSZip.JSZipObject) => file.name.split("/").length;

/** An export's lists lie at its top. Below are articles and highlights, which hold other links. */
function listsAmong(files: JSZip.JSZipObject[]): JSZip.JSZipObject[] {
  const named = files.filter((file) => NAMED_AS_SAVES.test(file.name));
  const top = files.reduce((depth, file) => Math.min(depth, depthOf(file)), Infinity);
  const lists = named.length > 0 ? named : files.filter((file) => depthOf(file) === top);
  const { compare } = new Intl.Collator("en", { numeric: true });
  return lists.sort((a, b) => compare(a.name, b.name));
}

export async function unzip(bytes: Uint8Array): Promise<Unzipped> {
  const damaged = new Refusal("This ZIP file is damaged, or needs a password.");
  const tooLarge = new Refusal(
    `This ZIP holds more than ${limits.importUnpackedBytes / MB} MB of text. Unpack it, and import its lists one at a time.`,
  );
  const zip = await JSZip.loadAsync(bytes).catch(() => Promise.reject(damaged));
  if (zip.file(MANIFEST_PATH)) {
    throw new Refusal(
      "This is a Tuckaway export. Use Restore, which also brings back media and locks.",
    );
  }

  let room: number = limits.importUnpackedBytes;
  async function readText(file: JSZip.JSZipObject): Promise<string> {
    const content = await unpack(file, { bytes: room, error: tooLarge }).catch((error) =>
      Promise.reject(error === tooLarge ? tooLarge : damaged),
    );
    room -= content.length;
    return decodeText(content);
  }

  const files = zip.file(TEXT_FILE).filter((file) => !SYSTEM_FILE.test(file.name));
  const unzipped: Unzipped = { lists: [], articles: new Map() };
  const rest = createPacer();
  for (const file of listsAmong(files)) unzipped.lists.push(await readText(file));
  for (const file of files) {
    const slug = ARTICLE.exec(file.name)?.[1];
    if (slug) unzipped.articles.set(slug, await readText(file));
    await rest();
  }
  return unzipped;
}
