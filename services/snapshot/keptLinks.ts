/** A snapshot lies two folders down, and its files may be in any item's folder. */
export const linkToKeptFile = (path: string): string => `../../${path}`;

/** Matches what `linkToKeptFile` gives, and nothing that climbs out of an item's folder. */
export const KEPT_LINK = String.raw`\.\./\.\./items(?:/[\w-][\w.-]*){2}`;
