import { millisecondsInMinute, minutesInDay, minutesInHour } from "date-fns/constants";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";

import { limits } from "./limits";

// Hermes has no compact or relative formats in Intl, so these are written out.

const WORDS_A_MINUTE = 230;

/** "5m", "3h", "2d", then the date. */
export function formatAge(time: number, now: number): string {
  const minutes = Math.floor((now - time) / millisecondsInMinute);
  if (minutes < 1) return "now";
  if (minutes < minutesInHour) return `${minutes}m`;
  if (minutes < minutesInDay) return `${Math.floor(minutes / minutesInHour)}h`;
  if (minutes < 7 * minutesInDay) return `${Math.floor(minutes / minutesInDay)}d`;
  return isSameYear(time, now) ? format(time, "MMM d") : formatDate(time);
}

export function formatDate(time: number): string {
  return format(time, "MMM d, yyyy");
}

function scaled(value: number, step: number, units: string[]): string {
  const [unit, ...larger] = units;
  if (value >= step && larger.length > 0) return scaled(value / step, step, larger);
  return `${value < 10 ? Math.floor(value * 10) / 10 : Math.floor(value)}${unit}`;
}

/** "1.2K" */
export function formatCount(count: number): string {
  return scaled(count, 1000, ["", "K", "M", "B"]);
}

export function formatBytes(bytes: number): string {
  return scaled(bytes, 1024, [" B", " KB", " MB", " GB"]);
}

/** "4:05" or "1:04:05" */
export function formatDuration(totalSeconds: number): string {
  const whole = Math.floor(totalSeconds);
  const [hours, minutes] = [Math.floor(whole / 3600), Math.floor(whole / 60) % 60];
  const padded = (part: number) => String(part).padStart(2, "0");
  return `${hours > 0 ? `${hours}:${padded(minutes)}` : minutes}:${padded(whole % 60)}`;
}

export function formatReadingTime(wordCount: number): string {
  return `${Math.max(1, Math.round(wordCount / WORDS_A_MINUTE))} min read`;
}

/** "1 item", "1,200 items" */
export function pluralize(count: number, noun: string): string {
  return `${count.toLocaleString("en")} ${noun}${count === 1 ? "" : "s"}`;
}

/** A list's count, which stops just past `limits.shownCount`. */
export function formatListCount(count: number): string {
  return count > limits.shownCount ? `${limits.shownCount}+` : String(count);
}

export function formatItemCount(count: number): string {
  return count === 1 ? "1 item" : `${formatListCount(count)} items`;
}
