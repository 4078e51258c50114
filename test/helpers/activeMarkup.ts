/** Markup that would run a script, or ask `site` for something under /trap/, if it were let be. */
export function activeMarkup(site: string): Record<string, string> {
  const run = `document.documentElement.dataset.ran='yes';fetch('${site}/trap/ran')`;
  return {
    "an inline script": `<script>${run}</script>`,
    "a remote script": `<script src="${site}/trap/script.js"></script>`,
    "a script in SVG": `<svg><script>${run}</script></svg>`,
    "a handler": `<details open ONTOGGLE="${run}"><summary>More</summary></details>`,
    "a broken picture's handler": `<img src="${site}/trap/dead.png" alt="" onerror="${run}">`,
    "a script link": `<a href=" java&#9;script:${run}">Tap for tides</a>`,
    "a link's ping": `<a href="#top" ping="${site}/trap/ping">Top</a>`,
    "a frame": `<iframe src="${site}/trap/frame"></iframe>`,
    "an inline frame": `<iframe srcdoc="<script>${run}</script>"></iframe>`,
    "a plug-in": `<object data="${site}/trap/object"></object><embed src="${site}/trap/embed">`,
    "a refresh": `<meta http-equiv="refresh" content="0;url=${site}/trap/refresh">`,
    "a preload": `<link rel="preload" as="image" href="${site}/trap/preload">`,
    "a prefetch": `<link rel="prefetch" href="${site}/trap/prefetch">`,
    "a form": `<form action="${site}/trap/form"><button formaction="${site}/trap/go"></button></form>`,
    "a video": `<video autoplay src="${site}/trap/a.mp4"><source src="${site}/trap/b.mp4"></video>`,
    "a CSS import": `<style>@import "${site}/trap/import.css";</style>`,
    "an escaped CSS import": `<style>@\\69mport "${site}/trap/escaped.css";</style>`,
    "an escaped url()": `<p style="background:u\\72 l(${site}/trap/escaped.png)">Low water</p>`,
    "an image set": `<p style="background:image-set('${site}/trap/dead-set.png' 1x)">High water</p>`,
    "an SVG sprite": `<svg><use href="${site}/trap/sprite.svg#crab"/></svg>`,
    "an SVG mask": `<svg><rect width="9" height="9" mask="url(${site}/trap/mask.svg#m)"/></svg>`,
    "an SVG animation": `<svg><image><set attributeName="href" to="${site}/trap/set"/></image></svg>`,
  };
}
