import { readerFonts } from "@/lib/readerPrefs";

import { type Face, facePath, typefaces } from "./fonts";

const fontRules = readerFonts.map((font) => {
  const { regular, italic, bold, fallback } = typefaces[font];
  const rule = (face: Face, descriptor: string) =>
    `@font-face { font-family: reader-${font}; src: url("../${facePath(face)}"); ${descriptor} }`;
  return `
${rule(regular, "font-weight: 400")}
${rule(italic, "font-style: italic")}
${rule(bold, "font-weight: 700")}
:root { --${font}: reader-${font}, ${fallback} }`;
});

/** The Reader's typography. `look.ts` sets the variables, and all sizes follow the chosen one. */
export const pageStyles = /* css */ `${fontRules.join("")}
* { box-sizing: border-box }
html {
  background: var(--page); color: var(--body); font: var(--size) / 1.65 var(--font);
  -webkit-text-size-adjust: 100%; -webkit-tap-highlight-color: transparent; overflow-anchor: none;
}
body {
  max-width: calc(35rem + 48px); margin: 0 auto; padding: clamp(28px, 6vw, 64px) 24px 96px;
  overflow-wrap: break-word;
}
::selection, mark { background: var(--accentTint); color: var(--title) }
[id] { scroll-margin-top: 24px }

body > header, body > footer, figcaption, caption, table { font-family: var(--sans) }
body > header, figcaption, caption {
  color: var(--muted); font-size: max(12px, 3px + 0.6rem); line-height: 1.5;
}
body > header { margin-bottom: 1.6rem; padding-bottom: 1.3rem; border-bottom: 1px solid var(--edge) }
body > header p { margin: 0 }
body > header h1 {
  margin: 0.5rem 0 0.9rem; font: 700 clamp(1.15rem, 0.6rem + 4.8vw, 2rem) / 1.2 var(--font);
  letter-spacing: -0.015em;
}
.site { color: var(--accent); font-weight: 700; text-decoration: none }
.byline { color: var(--body); font-weight: 700 }
body > footer { margin-top: 2.4rem; text-align: center }
body > footer::before, hr::before {
  content: "· · ·"; display: block; color: var(--muted); letter-spacing: 0.3em; text-align: center;
}
.original {
  display: inline-block; margin-top: 1.8rem; padding: 15px 24px; border: 1px solid var(--edge);
  border-radius: 16px; color: var(--title); font-size: 12px; font-weight: 700; line-height: 16px;
  letter-spacing: 1px; text-decoration: none; text-transform: uppercase;
}

h1, h2, h3, h4, h5, h6, dt, th, strong, b { color: var(--title) }
h1, h2, h3, h4, h5, h6 { margin: 2rem 0 0.6rem; font-size: 1rem; line-height: 1.3 }
h1, h2 { font-size: calc(1rem + 5px); letter-spacing: -0.01em }
h3 { font-size: calc(1rem + 2px) }
p, ul, ol, dl, details { margin: 0 0 1.1em }
ul, ol { padding-inline-start: 1.5em }
li { margin: 0.35em 0 }
li::marker { color: var(--muted) }
li > :is(p, ul, ol) { margin-bottom: 0.35em }
dt { font-weight: 700 }
dd { margin: 0 0 0.7em; margin-inline-start: 1.2em }
hr { margin: 1.8rem 0; border: 0 }
a {
  color: inherit; text-decoration-color: var(--accent); text-decoration-thickness: 1px;
  text-underline-offset: 0.18em;
}
a[href]:active { opacity: 0.6 }
sup, sub { font-size: 0.7em; line-height: 0 }
/* The padding makes a footnote's marker large enough for a thumb. */
sup a, a sup { margin: -14px -10px; padding: 14px 12px; color: var(--accent); font-weight: 700 }
sup a, a:has(> sup) { text-decoration: none }
blockquote {
  margin: 1.5em 0; padding-inline-start: 1.1em; border-inline-start: 2px solid var(--accent);
}

img { max-width: 100%; height: auto; border-radius: 10px; color: var(--muted); vertical-align: middle }
figure { margin: 1.7rem 0 }
figure img, :is(article, div, section) > img { display: block; margin: 0.7rem auto }
figcaption p { margin: 0 }

code, kbd, samp, tt, pre { font: 0.8em / 1.6 var(--mono); font-variant-ligatures: none }
code, kbd, pre { background: var(--inset) }
code, kbd { padding: 0.12em 0.35em; border-radius: 6px }
pre, table, math[display="block"] { max-width: 100%; margin: 1.4rem 0; overflow-x: auto }
pre { padding: 14px 16px; border: 1px solid var(--edge); border-radius: 12px; direction: ltr; tab-size: 2 }
pre code { padding: 0; font: inherit }

table {
  display: block; border-collapse: collapse; font-size: 0.84rem; line-height: 1.45;
  font-variant-numeric: tabular-nums;
}
caption { padding-bottom: 0.5em; text-align: start }
th, td {
  min-width: 5em; padding: 0.6em 0; padding-inline-end: 1.2em; border-bottom: 1px solid var(--edge);
  text-align: start; vertical-align: top;
}
td > :last-child, dialog div > :last-child { margin-bottom: 0 }

dialog {
  width: min(100% - 24px, 35rem); max-width: none; max-height: 60vh; margin: auto auto 36px;
  padding: 20px 24px; border: 1px solid var(--edge); border-radius: 24px; outline: 0;
  background: var(--panel); color: inherit; font-size: 0.9rem; box-shadow: 0 12px 40px #0003;
}
dialog::backdrop { background: #0004 }
dialog div { outline: 0 }
dialog a[href^="#"] { color: var(--muted); text-decoration: none }
`;
