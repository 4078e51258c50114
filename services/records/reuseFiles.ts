import { readSettings } from "@/db/settings";
import { findFiles } from "@/db/sync/recordParts";
import { parseWebUrl } from "@/lib/links";
import type { Library } from "@/services/library/library";
import type { Files } from "@/services/seams";
import { linkToKeptFile } from "@/services/snapshot/keptLinks";

import type { Applied } from "./applyRecord";
import { receiveFiles } from "./receiveFiles";
import type { CopyRecord } from "./record";

interface Move {
  from: string;
  to: string;
  /** For a snapshot, the moves of the files that it may show. */
  linked?: Move[];
}

/** Many sites change a file's host and query for each visitor. */
const pathOf = (url: string | null) => parseWebUrl(url ?? "")?.pathname;

function moveOf(
  from: string | null | undefined,
  to: string | null | undefined,
  linked?: Move[],
): Move[] {
  return from && to && from !== to ? [{ from, to, linked }] : [];
}

function sameDownloads(old: CopyRecord, copy: CopyRecord): Move[] {
  return copy.files.flatMap(({ path, remoteUrl, bytes }) => {
    const sameSize = remoteUrl ? old.files.filter((file) => file.bytes === bytes) : [];
    const same =
      sameSize.find((file) => file.remoteUrl === remoteUrl) ??
      sameSize.find((file) => pathOf(file.remoteUrl) === pathOf(remoteUrl));
    return moveOf(same?.path, path);
  });
}

/** Each device makes its own thumbnail and snapshot of a link, and one can stand in for the other. */
function standIns(old: CopyRecord, copy: CopyRecord, downloads: Move[]): Move[] {
  const areTextOnly = old.mediaMode === "textThumb" && copy.mediaMode === "textThumb";
  return [
    ...(areTextOnly ? moveOf(old.thumbnailPath, copy.thumbnailPath) : []),
    ...moveOf(old.article?.snapshotHtmlPath, copy.article?.snapshotHtmlPath, downloads),
  ];
}

/** Only a page that may be better is worth the wait, since its device may never send it. */
function mayBeBetter(copy: CopyRecord, old: CopyRecord): boolean {
  const isSameSave = old.mediaMode === copy.mediaMode && old.article?.text === copy.article?.text;
  return old.status !== "saved" || !isSameSave;
}

function movesFor({ record, replaced }: Applied, syncMedia: boolean): Move[] {
  return replaced.flatMap((old) => {
    if (record.type !== "item" || old.type !== "item") return [];
    const downloads = sameDownloads(old.copy, record.copy);
    if (syncMedia && mayBeBetter(record.copy, old.copy)) return downloads;
    return [...downloads, ...standIns(old.copy, record.copy, downloads)];
  });
}

async function relink(files: Files, snapshotPath: string, moves: Move[]): Promise<void> {
  let html = new TextDecoder().decode(await files.read(snapshotPath));
  for (const { from, to } of moves)
    html = html.replaceAll(linkToKeptFile(from), linkToKeptFile(to));
  await files.write(snapshotPath, html);
}

async function moveIfSpare({ db, files }: Library, { from, to, linked }: Move): Promise<boolean> {
  if (findFiles(db, [from]).length > 0 || (await files.size(from)) === null) return false;
  await files.move(from, to);
  if (linked) await relink(files, to, linked);
  return true;
}

/**
 * When another device's copy wins, this one may hold the same files under other names. They take
 * the new names, so that it keeps its media even with "Sync media" off. The rest is swept.
 */
export async function reuseFiles(library: Library, applied: readonly Applied[]): Promise<void> {
  const { syncMedia } = readSettings(library.db);
  const moves = applied.flatMap((result) => movesFor(result, syncMedia));
  const byTarget = new Map(moves.map((move) => [move.to, move]));
  await receiveFiles(library, [...byTarget.keys()], async (path) => {
    const move = byTarget.get(path);
    return move !== undefined && moveIfSpare(library, move);
  });
  await library.folders.tidy();
}
