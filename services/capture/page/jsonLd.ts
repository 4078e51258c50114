import {
  isJsonObject,
  type JsonObject,
  parseJsonLd,
} from "@/services/capture/reading/embeddedJson";
import { date, oneOrMany, read, shape, text } from "@/services/capture/reading/fields";
import { parseDuration } from "@/services/capture/reading/numbers";
import { htmlToText } from "@/services/html/htmlToText";

import type { PageKind, Statement } from "./statement";

/** A page that declares several things is about the first of these, as articles embed videos. */
const subjects: [RegExp, PageKind | undefined][] = [
  [/^ProfilePage$/, "profile"],
  [/Article$|Posting$|^(Report|Recipe|Review|HowTo)$/, "article"],
  [/^(PodcastEpisode|RadioEpisode)$/, "episode"],
  [/^(Product|ProductGroup|CollectionPage|SearchResultsPage)$/, "link"],
  [/^VideoObject$/, "video"],
  [/Page$/, undefined],
];

const types = oneOrMany(text);
const subjectSchema = shape({
  headline: text,
  name: text,
  alternateName: text,
  description: text,
  datePublished: date,
  uploadDate: date,
  contentUrl: text,
  embedUrl: text,
  duration: text,
});

const objectsIn = (value: unknown) => [value].flat().filter(isJsonObject);

function entitiesIn(scripts: string[]): JsonObject[] {
  return scripts
    .flatMap((script) => objectsIn(parseJsonLd(script)))
    .flatMap((entity) => [entity, ...objectsIn(entity["@graph"])])
    .flatMap((entity) => [entity, ...objectsIn(entity.mainEntity)]);
}

function findByType(entities: JsonObject[], type: RegExp): JsonObject | undefined {
  return entities.find((entity) => read(types, entity["@type"])?.some((name) => type.test(name)));
}

function describe(subject: JsonObject, entities: JsonObject[]): Statement {
  const byId = new Map(entities.toReversed().map((entity) => [entity["@id"], entity]));

  /** A value may be text, an object, a reference to another entity, or a list of those. */
  function textsOf(value: unknown, key: string): string[] {
    return [value].flat().flatMap((entry) => {
      if (!isJsonObject(entry)) return read(text, entry) ?? [];
      const target = "@id" in entry ? byId.get(entry["@id"]) : undefined;
      return read(text, entry[key] ?? target?.[key]) ?? [];
    });
  }

  const fields = read(subjectSchema, subject) ?? {};
  return {
    title: fields.headline ?? fields.name,
    description: fields.description && htmlToText(fields.description),
    siteName: textsOf(subject.publisher, "name")[0],
    authors: textsOf(subject.author ?? subject.creator ?? subject.partOfSeries, "name"),
    handle: fields.alternateName,
    postedAt: fields.datePublished ?? fields.uploadDate,
    imageUrl: textsOf(subject.image ?? subject.thumbnailUrl, "url")[0],
    fileUrl:
      fields.contentUrl ?? textsOf(subject.associatedMedia ?? subject.audio, "contentUrl")[0],
    playerUrl: fields.embedUrl,
    durationSec: parseDuration(fields.duration),
    isPaywalled: /^"?false"?$/i.test(JSON.stringify(subject.isAccessibleForFree)),
  };
}

/** What a page's JSON-LD says about the page's subject. */
export function readJsonLd(scripts: string[]): Statement {
  const entities = entitiesIn(scripts);
  for (const [type, kind] of subjects) {
    const entity = findByType(entities, type);
    if (!entity) continue;
    if (kind !== "profile") return { ...describe(entity, entities), kind };
    const owner = objectsIn(entity.mainEntity).find(({ name }) => name);
    return { ...describe(owner ?? findByType(entities, /^Person$/) ?? entity, entities), kind };
  }
  return {};
}
