const FILE_NAME = /^([^]+?)\.(?:jpe?g|png|webp|gif|avif)/;
const SIZE_MARKS =
  /(?:[-_.@](?:\d+x\d*|\d+w|w\d+|scaled|thumb|thumbnail|small|medium|large|full))+$|^\d+px-/g;
/** A UUID, a hash, or a long number that is no date. */
const IDENTIFIER =
  /[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}|\b(?=[a-z]*\d)[a-z\d]{16,}|\b(?!20)\d{7,}/g;
/** Shorter names, such as "image", are shared by different photos. */
const MIN_TELLING_NAME = 8;
const LONGEST_NAME = 255;

function fingerprint(url: string): { name: string; identifier?: string } {
  // A resizing service carries the original's address, escaped, inside its own.
  const address = url.toLowerCase().replace(/%(?:25)?2f/g, "/");
  const file = address
    .split(/[/=?&]/)
    .map((part) => FILE_NAME.exec(part)?.[1])
    .find(Boolean);
  return {
    name: file?.slice(0, LONGEST_NAME).replace(SIZE_MARKS, "") ?? address,
    identifier: address
      .replace(/[?#].*/, "")
      .match(IDENTIFIER)
      ?.at(-1),
  };
}

/** Whether two addresses surely are one picture, perhaps in two sizes. */
export function isSamePhoto(first: string, second: string): boolean {
  if (first === second) return true;
  const a = fingerprint(first);
  const b = fingerprint(second);
  return (
    a.name === b.name &&
    a.identifier === b.identifier &&
    a.name.length >= MIN_TELLING_NAME &&
    /[\d_-]/.test(a.name) &&
    !/^\d+x\d+$/.test(a.name)
  );
}

/** Whether two addresses seem to be sizes or crops of one photo. */
export function seemsSamePhoto(first: string, second: string): boolean {
  const a = fingerprint(first);
  const b = fingerprint(second);
  if (a.identifier && a.identifier === b.identifier) return true;
  const [shorter = "", longer = ""] = [a.name, b.name].sort((x, y) => x.length - y.length);
  if (shorter === longer) {
    return shorter.length >= MIN_TELLING_NAME || a.identifier === b.identifier;
  }
  // "harbour-wall-social" is a crop of "harbour-wall", but "harbour-wall-2" is another photo.
  return (
    shorter.length >= MIN_TELLING_NAME &&
    longer.startsWith(shorter) &&
    /^[-_.][a-z]/.test(longer.slice(shorter.length))
  );
}
