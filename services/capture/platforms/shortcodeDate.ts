import { parseDate } from "@/lib/parseDate";

const DIGITS = "ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_";
const EPOCH = 1314220021721;

/** The code of an Instagram or Threads post is its id in base 64, whose high bits are its time. */
export function shortcodeDate(code: string): number | undefined {
  const id = [...code].reduce((sum, digit) => sum * 64n + BigInt(DIGITS.indexOf(digit)), 0n);
  return parseDate(Number(id >> 23n) + EPOCH);
}
