const OPENING_LENGTH = 320;

/** The start of a long text on one line, for its card. It never ends in half a character. */
export function openingOf(text: string): string {
  const line = text
    .slice(0, OPENING_LENGTH * 4)
    .replace(/\s+/g, " ")
    .trim();
  const characters = [...line];
  return characters.length > OPENING_LENGTH
    ? `${characters.slice(0, OPENING_LENGTH).join("")}…`
    : line;
}
