import type { Entry } from "@/lib/importedLink";
import { toLink } from "@/lib/links";
import { parseDate } from "@/lib/parseDate";

/** One value for each line, row or anchor of a file. Null is one with no valid link. */
export type Entries = Iterable<Entry | null>;

/** A row's cells, an anchor's attributes or an object's properties, by `fieldName`. */
export type Fields = Map<string, unknown>;

/** What other apps call each field, the most trusted name first. */
const namesFor = {
  link: ["url", "link", "href", "permalink", "uri", "address", "givenurl", "resolvedurl"],
  title: ["title", "name", "resolvedtitle", "giventitle"],
  savedAt: [
    ...["savedat", "saveddate", "timeadded", "adddate", "dateadded", "added"],
    ...["createdat", "created", "timestamp", "time", "date"],
  ],
  state: ["status", "state"],
  readFlag: ["isarchived", "archived", "read"],
  folder: ["folder", "collection"],
};

const readStates = /^(archived?|read|read archive)$/i;
/** States, and the places where apps and browsers put whatever has no folder. */
const notFolders =
  /^(archived?|read archive|unread|starred|unsorted|((other|mobile) )?bookmarks( (bar|menu|toolbar))?|favou?rites bar)$/i;

/** "Time Added", "time_added" and "timeAdded" are one name. */
export const fieldName = (written: string): string => written.toLowerCase().replace(/[\s_-]/g, "");

export function toFields(pairs: [string, unknown][]): Fields {
  return new Map(pairs.map(([name, value]) => [fieldName(name), value]));
}

/** Which of these field names holds the link. */
export function linkFieldAmong(names: string[]): string | undefined {
  return namesFor.link.find((name) => names.includes(name));
}

function textOf(fields: Fields, names: string[]): string | undefined {
  return names
    .map((name) => fields.get(name))
    .filter((value) => ["string", "number", "boolean"].includes(typeof value))
    .map((value) => String(value).trim())
    .find((text) => text !== "");
}

/** Apps use the link as the title of a page that has none. */
export function toTitle(written = ""): string | undefined {
  const title = written.replace(/\s+/g, " ").trim();
  return title === "" || /^https?:\/\/\S*$/i.test(title) ? undefined : title;
}

function savedDate(fields: Fields): Pick<Entry, "savedAt" | "hasUnclearDate"> {
  const written = textOf(fields, namesFor.savedAt);
  if (written === undefined || written === "0") return {};
  const savedAt = parseDate(written);
  return savedAt === undefined ? { hasUnclearDate: true } : { savedAt };
}

function reading(fields: Fields): Pick<Entry, "isRead" | "progress"> {
  const state = textOf(fields, [...namesFor.state, ...namesFor.folder]) ?? "";
  const isFlagged = /^(1|true|yes)$/i.test(textOf(fields, namesFor.readFlag) ?? "");
  const percent = Number(textOf(fields, ["readingprogress"]));
  return {
    isRead: isFlagged || readStates.test(state),
    progress: percent > 0 ? Math.min(percent / 100, 1) : undefined,
  };
}

export function toEntry(fields: Fields): Entry | null {
  const url = toLink(textOf(fields, namesFor.link) ?? "");
  if (!url) return null;
  const folder = textOf(fields, namesFor.folder);
  return {
    url,
    title: toTitle(textOf(fields, namesFor.title)),
    author: textOf(fields, ["author"]),
    ...savedDate(fields),
    postedAt: parseDate(fields.get("publishedat")),
    ...reading(fields),
    folders: folder && !notFolders.test(folder) ? [folder] : [],
    html: textOf(fields, ["content"]),
  };
}
