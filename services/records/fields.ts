import {
  array,
  type ArraySchema,
  type AnyObject,
  boolean,
  type ISchema,
  number,
  string,
} from "yup";

import { parseWebUrl } from "@/lib/links";

/** The furthest that a `Date` reaches from 1970, in milliseconds. */
const LAST_TIME = 8.64e15;

/** More than the files of a post, its quote, an article and its snapshot together. */
const LONGEST_LIST = 5000;

/** Schemes that run code, open local content or make the device act, rather than open a profile. */
const UNSAFE_SCHEME =
  /^(about|android-app|app-prefs|blob|content|data|facetime.*|file|filesystem|intent|itms-services|jar|javascript|shortcuts|sms|tel.*|vbscript|view-source)$/i;

const isWebUrl = (value: string) => /^https?:\/\//i.test(value) && parseWebUrl(value) !== null;

function isAppLink(value: string): boolean {
  const scheme = /^([a-z][a-z\d+.-]*):/i.exec(value)?.[1];
  return scheme !== undefined && !UNSAFE_SCHEME.test(scheme);
}

export const flag = boolean().required();
export const text = string().nullable().defined();
export const amount = number().min(Number.MIN_SAFE_INTEGER).max(Number.MAX_SAFE_INTEGER);
export const measure = amount.nullable().defined();
export const size = amount.min(0).required();
export const share = number()
  .required()
  .transform((value) => Math.min(1, Math.max(0, value)));

/** Milliseconds since 1970. */
export const time = number().min(-LAST_TIME).max(LAST_TIME).defined();

/** An id is also a folder's name. */
export const id = string()
  .required()
  .matches(/^[\w-]{1,64}$/);

/** Neither part can be "." or "..", so the path cannot leave our folder. */
export const filePath = string()
  .defined()
  .matches(/^items\/[\w-]{1,64}\/[\w-][\w.-]{0,79}$/);

export const webUrl = string().defined().test({ name: "webUrl", skipAbsent: true, test: isWebUrl });

/** A link that the item can do without is dropped when it is unsafe, and the item is kept. */
const optionalLink = (isSafe: (link: string) => boolean) =>
  text.transform((link) => (typeof link === "string" && !isSafe(link) ? null : link));

export const optionalWebUrl = optionalLink(isWebUrl);
export const optionalAppLink = optionalLink(isAppLink);

/** A list in which no two values have the same key. */
export function setOf<Value>(
  value: ISchema<Value>,
  keyOf: (value: Value) => string,
): ArraySchema<Value[], AnyObject> {
  return array(value)
    .required()
    .max(LONGEST_LIST)
    .test("unique", (values) => new Set(values.map(keyOf)).size === values.length);
}
