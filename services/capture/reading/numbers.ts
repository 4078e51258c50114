const multipliers: Record<string, number> = {
  k: 1e3,
  m: 1e6,
  b: 1e9,
  千: 1e3,
  천: 1e3,
  w: 1e4,
  万: 1e4,
  萬: 1e4,
  만: 1e4,
  亿: 1e8,
  億: 1e8,
  억: 1e8,
};

/** The first count in a text, whole ("1,204 likes") or rounded ("1.2K", "3万"). */
export function parseCount(written: string | undefined): number | undefined {
  const [, digits, unit] =
    written?.match(/(\d+(?:[.,]\d+|\s\d{3}\b)*)\s?([kmbw](?!\p{L})|[千천万萬만亿億억])?/iu) ?? [];
  if (!digits) return undefined;
  const multiplier = unit && multipliers[unit.toLowerCase()];
  if (!multiplier) return Number(digits.replace(/\D/g, ""));
  return Math.round(parseFloat(digits.replace(",", ".")) * multiplier);
}

/** The count of one thing among tallies such as "335 likes" and "3 comments". */
export function countNamed(noun: string, tallies: string[] = []): number | undefined {
  return parseCount(tallies.find((tally) => tally.includes(noun)));
}

/** The seconds in "1:02:03", "1h2m3s", "PT1H2M3S" or "90". */
export function parseDuration(written: string | undefined): number | undefined {
  const duration = written?.trim() ?? "";
  if (!/\d/.test(duration)) return undefined;
  const parts =
    duration.match(/^(?:(\d+):)?(\d+):(\d\d)$/) ??
    duration.match(/^(?:PT)?(?:(\d+)h)?(?:(\d+)m)?(?:(\d+(?:\.\d+)?)s?)?$/i);
  if (!parts) return undefined;
  const [, hours = 0, minutes = 0, seconds = 0] = parts;
  return Number(hours) * 3600 + Number(minutes) * 60 + Number(seconds);
}

export function toSeconds(milliseconds: number | undefined): number | undefined {
  return milliseconds ? milliseconds / 1000 : undefined;
}

/** The sum of the known counts. With none known, the total is unknown too. */
export function total(counts: (number | undefined)[] = []): number | undefined {
  const known = counts.filter((count) => count !== undefined);
  return known.length > 0 ? known.reduce((sum, count) => sum + count) : undefined;
}

/** The variant with the highest score, such as its width or bitrate. The first wins a tie. */
export function best<T>(
  variants: T[] | undefined,
  score: (variant: T) => number | undefined,
): T | undefined {
  if (!variants?.length) return undefined;
  return variants.reduce((top, next) => ((score(next) ?? 0) > (score(top) ?? 0) ? next : top));
}
