/** What iOS lists in place of a file that is still only in iCloud. */
export const placeholderOf = (name: string): string => `.${name}.icloud`;

export function realNames(listed: string[]): string[] {
  return [...new Set(listed.map((name) => name.replace(/^\.(.+)\.icloud$/, "$1")))];
}
