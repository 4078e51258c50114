import { KEPT_LINK } from "@/services/snapshot/keptLinks";

const hex = (letter: string) => letter.charCodeAt(0).toString(16);

/** CSS lets any letter of a name be written as an escape: `u\72l(` is `url(`. */
const anySpellingOf = (name: string) =>
  [...name]
    .map(
      (letter) =>
        String.raw`(?:\\?${letter}|\\0*(?:${hex(letter)}|${hex(letter.toUpperCase())})\s*)`,
    )
    .join("");

/** `%23` is how a picture in a data: address refers to a part of itself. */
const HARMLESS_ADDRESS = String.raw`\s*(?:\\?["'])?(?:data:|#|(?:%23[\w-]+|${KEPT_LINK})(?:\\?["'])?\))`;

const REQUEST = new RegExp(
  [
    String.raw`${anySpellingOf("url")}\((?!${HARMLESS_ADDRESS})[^)]*\)?`,
    String.raw`${anySpellingOf("image-set")}\([^)]*\)?`,
    String.raw`@${anySpellingOf("import")}[^;]*;?`,
  ].join("|"),
  "gi",
);

/**
 * Removes whatever could load anything but a kept file. It takes no notice of comments and strings,
 * so nothing can hide in what only looks like one.
 */
export function sealCss(css: string): string {
  return css.replace(REQUEST, (request) => (request.startsWith("@") ? "/**/" : "none"));
}

/** Keeps CSS from being read as markup, without changing a query such as `(40em<width)`. */
export function escapeStyleText(css: string): string {
  if (!css.includes("<")) return css;
  return css
    .replace(/<(?=width|height|inline-size|block-size)/gi, "< ")
    .replace(/<(?=[a-z/!?])/gi, "\\3c ");
}
