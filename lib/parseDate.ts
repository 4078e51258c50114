import { parse } from "date-fns/parse";
import { parseISO } from "date-fns/parseISO";

const EARLIEST = Date.UTC(1800, 0, 1);
const LATEST = Date.UTC(2100, 0, 1);
/** As seconds this is the year 5138, and as milliseconds 1973, so the two cannot be confused. */
const SMALLEST_IN_MILLISECONDS = 1e11;
const LONGEST_DATE = 64;

const weekday = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
const endsInOffset = /:\d\d(\.\d+)? ?(Z|[+-]\d\d(:?\d\d)?)$/;
const zoneOffsets: Record<string, string> = {
  GMT: "+0000",
  UTC: "+0000",
  EST: "-0500",
  EDT: "-0400",
  CST: "-0600",
  CDT: "-0500",
  MST: "-0700",
  MDT: "-0600",
  PST: "-0800",
  PDT: "-0700",
};

const dayFormats = ["d MMMM yyyy", "MMMM d, yyyy", "MMMM do, yyyy", "yyyy/M/d", "yyyy. M. d."];
const timeFormats = ["", " H:mm:ss", " H:mm", " h:mm a"];
const formats = dayFormats.flatMap((day) => timeFormats.map((time) => `${day}${time} XX`));

/** Drops the weekday, and ends the date with its offset as digits. */
function withOffset(written: string, assumedOffset: string): string {
  const date = written
    .replace(weekday, "")
    // X and Weibo write "May 04 10:20:30 +0800 2023".
    .replace(/^(\w+) (\d+) ([\d:]+ \S+) (\d{4})$/, "$2 $1 $4 $3")
    .replace(/\b[A-Z]{3}$/, (zone) => zoneOffsets[zone] ?? zone)
    .replace(/^\d{4}-?\d\d-?\d\d$/, "$&T00:00");
  return endsInOffset.test(date) ? date : `${date} ${assumedOffset}`;
}

function fromWritten(date: string): number {
  if (/^\d{4}-?\d\d/.test(date)) return parseISO(date.replace(/ (?=[Z+-])/, "")).getTime();
  for (const format of formats) {
    const time = parse(date, format, 0).getTime();
    if (!Number.isNaN(time)) return time;
  }
  return NaN;
}

function fromUnix(time: number): number {
  // Sites send zero for a date that they do not know.
  if (time <= 0) return NaN;
  return Math.round(time < SMALLEST_IN_MILLISECONDS ? time * 1000 : time);
}

function toTime(value: unknown, assumedOffset: string): number {
  if (typeof value === "number") return fromUnix(value);
  if (typeof value !== "string") return NaN;
  const written = value.trim();
  if (written === "" || written.length > LONGEST_DATE) return NaN;
  if (/^\d{9,}(\.\d+)?$/.test(written)) return fromUnix(Number(written));
  return fromWritten(withOffset(written, assumedOffset));
}

/**
 * The time, in milliseconds, of a written date or of a Unix time in seconds or milliseconds. A date
 * that names no zone is read at `assumedOffset`, never in the phone's zone, so all devices agree.
 */
export function parseDate(value: unknown, assumedOffset = "+0000"): number | undefined {
  const time = toTime(value, assumedOffset);
  return time >= EARLIEST && time < LATEST && time !== 0 ? time : undefined;
}
