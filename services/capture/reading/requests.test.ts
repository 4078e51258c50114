import { Unavailable } from "@/services/capture/platforms/platform";
import { HttpError } from "@/services/http/HttpError";

import { combine, firstFound, optional } from "./requests";

const empty = async () => null;
const whole = async () => ({ text: "Low tide" });
const partial = async () => ({ text: "Low", error: "Cut" });
const busy = () => Promise.reject(new HttpError("Busy", { isTemporary: true }));
const refused = () => Promise.reject(new HttpError("Too large", { isTemporary: false }));
const deleted = () => Promise.reject(new Unavailable("Deleted"));

test("routes that are empty, refused or busy give way to one that has the whole item", async () => {
  expect(await firstFound(empty, refused, busy, whole)).toEqual({ text: "Low tide" });
});

test("a partial copy is not settled for while a better route is only busy", async () => {
  await expect(firstFound(busy, partial)).rejects.toThrow("Busy");
});

test("no fallback is tried for an item that is known to be deleted", async () => {
  await expect(firstFound(deleted, whole)).rejects.toThrow("Deleted");
});

test("an optional request that fails gives nothing", async () => {
  expect(await optional(busy())).toBeUndefined();
});

test("combined routes fill each other's gaps, and the earlier one wins", async () => {
  const first = Promise.resolve({ title: "Tides", text: undefined });
  const second = Promise.resolve({ title: "Other", text: "Low tide" });

  expect(await combine(first, second)).toEqual({ title: "Tides", text: "Low tide" });
});

test("a combined route that fails costs only its part", async () => {
  expect(await combine(busy(), deleted(), whole())).toEqual({ text: "Low tide" });
});

test("combined routes that are empty or busy are tried again later", async () => {
  await expect(combine(empty(), busy())).rejects.toThrow("Busy");
});
