/** The first letter or digit of each of a name's first two words. */
export function initialsOf(name: string): string {
  const firsts = name.split(/\s+/).flatMap((word) => word.match(/[\p{L}\p{N}]/u) ?? []);
  return firsts.slice(0, 2).join("").toUpperCase() || "·";
}
