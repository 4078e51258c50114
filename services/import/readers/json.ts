import { array, object, string } from "yup";

import type { Entry } from "@/lib/importedLink";
import { toLink } from "@/lib/links";
import { Refusal } from "@/lib/Refusal";

import { type Entries, type Fields, linkFieldAmong, toEntry, toFields } from "./entry";

/** Deeper than any tree of bookmark folders. */
const DEEPEST = 64;

/** Karakeep names its lists once, and each save gives their ids. */
const namedListsSchema = object({
  lists: array(object({ id: string().required(), name: string().required() })).required(),
});

interface Context {
  listNames: Map<unknown, string>;
  /** Articles that came in the same ZIP, by file name. Omnivore names each after its slug. */
  articles: Map<unknown, string>;
}

const isObject = (value: unknown): value is object =>
  typeof value === "object" && value !== null && !Array.isArray(value);

/** Karakeep keeps the link one level down, in `content`. */
function fieldsOf(record: object): Fields {
  const fields = toFields(Object.entries(record));
  const content = fields.get("content");
  return isObject(content) ? new Map([...toFields(Object.entries(content)), ...fields]) : fields;
}

function isSave(value: unknown): boolean {
  if (typeof value === "string") return toLink(value) !== null;
  return isObject(value) && linkFieldAmong([...fieldsOf(value).keys()]) !== undefined;
}

function readSave(value: unknown, { listNames, articles }: Context): Entry | null {
  const fields = isObject(value) ? fieldsOf(value) : toFields([["url", value]]);
  const entry = toEntry(fields);
  if (!entry) return null;
  const lists = [fields.get("lists")].flat().flatMap((id) => listNames.get(id) ?? []);
  return {
    ...entry,
    folders: [...(entry.folders ?? []), ...lists],
    html: entry.html ?? articles.get(fields.get("slug")),
  };
}

/** Looks for lists of saves at any depth, but never inside a save. */
function* search(value: unknown, context: Context, depth: number): Entries {
  if (depth > DEEPEST || typeof value !== "object" || value === null) return;
  const isListOfSaves = Array.isArray(value) && value.some(isSave);
  for (const [name, child] of Object.entries(value)) {
    const isFolder = isObject(child) && "children" in child;
    if (isListOfSaves && !isFolder) yield readSave(child, context);
    // In Mastodon's archive, "@context" lists the addresses of vocabularies.
    else if (name !== "@context") yield* search(child, context, depth + 1);
  }
}

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new Refusal("This JSON file is damaged or cut short. Try exporting it again.");
  }
}

export function looksLikeJson(text: string): boolean {
  return /^\s*(\{\s*["}]|\[\s*(\{|"[^"]*"\s*(,|\]\s*$)))/.test(text);
}

export function readJson(text: string, articles: Map<string, string>): Entries {
  const root = parse(text);
  const lists = namedListsSchema.isValidSync(root, { strict: true }) ? root.lists : [];
  const listNames = new Map(lists.map(({ id, name }) => [id, name]));
  return search(root, { listNames, articles }, 0);
}
