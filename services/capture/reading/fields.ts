import { decodeHTMLStrict } from "entities";
import { type ISchema, mixed, object } from "yup";

import { parseDate } from "@/lib/parseDate";
import { htmlToText } from "@/services/html/htmlToText";

import { toHttps, toWebUrl } from "./addresses";
import { isJsonObject, parseJson } from "./embeddedJson";
import { parseCount } from "./numbers";

/**
 * A yup schema that never refuses. Platforms change their data without notice, so a value that is
 * missing, null or of another type reads as undefined, and costs only itself.
 */
export type Field<T> = ISchema<T | undefined>;

/** What a field holds when it is there: `type Post = Read<typeof postSchema>`. */
export type Read<F extends Field<unknown>> = Exclude<F["__outputType"], undefined>;

export function read<T>(field: Field<T>, value: unknown): T | undefined {
  return field.cast(value, { stripUnknown: true });
}

function lenient<T extends NonNullable<unknown>>(
  convert: (value: unknown) => T | undefined,
): Field<T> {
  return mixed<T>().transform(convert);
}

function toText(value: unknown): string | undefined {
  return typeof value === "string" ? value.trim() || undefined : undefined;
}

function toNumber(value: unknown): number | undefined {
  const number = typeof value === "number" ? value : Number(toText(value));
  return Number.isFinite(number) ? number : undefined;
}

/** Trimmed, and never empty. */
export const text = lenient(toText);

/** As it was sent, for text into which offsets point. */
export const exactText = lenient((value) => (typeof value === "string" ? value : undefined));

/** HTML, read as plain text. */
export const htmlText = lenient((value) => toText(htmlToText(toText(value) ?? "")));

/** Plain text in which some characters are written as HTML entities. */
export const escapedText = lenient((value) => toText(decodeHTMLStrict(toText(value) ?? "")));

/** An id as a string. A number past 2^53 has already lost digits, so it does not count. */
export const identifier = lenient((value) =>
  Number.isSafeInteger(value) ? String(value) : toText(value),
);

/** A number, also when it is sent as a string. */
export const numeric = lenient(toNumber);

/** 1204, "1,204" or "1.2K". Platforms send a hidden count as a negative one. */
export const count = lenient((value) => {
  const number = toNumber(value) ?? parseCount(toText(value));
  return number !== undefined && number >= 0 ? Math.round(number) : undefined;
});

export const flag = lenient((value) => (typeof value === "boolean" ? value : undefined));

export const webUrl = lenient((value) => toWebUrl(toText(value)));

/** A web address, switched to https. */
export const secureUrl = lenient((value) => toWebUrl(toHttps(toText(value) ?? "")));

/** In milliseconds, from anything that `parseDate` reads. */
export const date = lenient((value) => parseDate(value));

export function shape<Fields extends Record<string, Field<unknown>>>(
  fields: Fields,
): Field<{ [Name in keyof Fields]?: Read<Fields[Name]> }>;
export function shape(fields: Record<string, Field<unknown>>): Field<object> {
  return object(fields)
    .default(undefined)
    .transform((value: unknown) => (isJsonObject(value) ? value : undefined));
}

function readEach<T>(entry: Field<T>, values: unknown[]): T[] {
  return values.map((value) => read(entry, value)).filter((value) => value !== undefined);
}

/** An array, without the entries that cannot be read. */
export function list<T>(entry: Field<T>): Field<T[]> {
  return lenient((value) => (Array.isArray(value) ? readEach(entry, value) : undefined));
}

/** A list that may be sent as its only entry, as in JSON-LD. */
export function oneOrMany<T>(entry: Field<T>): Field<T[]> {
  return lenient((value) => readEach(entry, [value].flat()));
}

/** The values of an object whose keys are not known in advance. */
export function valuesOf<T>(entry: Field<T>): Field<T[]> {
  return lenient((value) =>
    isJsonObject(value) ? readEach(entry, Object.values(value)) : undefined,
  );
}

/** JSON that is sent inside a string. */
export function jsonString<T extends object>(content: Field<T>): Field<T> {
  return lenient((value) => read(content, parseJson(toText(value))));
}
