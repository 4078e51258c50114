import { readdirSync, readFileSync } from "node:fs";
import { extname, join } from "node:path";

import { html, mediaUrl, type SampleRoutes, served } from "./parts";

const MEDIA_FOLDER = join(__dirname, "media");

const types: Record<string, string> = {
  ".css": "text/css",
  ".svg": "image/svg+xml",
  ".mp4": "video/mp4",
  ".m4a": "audio/mp4",
};

const page = (name: string) => html(readFileSync(join(__dirname, "pages", name), "utf8"));

function mediaFile(name: string) {
  const type = types[extname(name)] ?? "application/octet-stream";
  return served(type, readFileSync(join(MEDIA_FOLDER, name)));
}

export const sites: SampleRoutes = {
  "https://journal.example/the-last-keeper": page("lighthouse.html"),
  "https://smallkitchen.example/miso-ramen": page("ramen.html"),
  "https://rihla.example/caravan": page("desert.html"),
  "https://windowsill.example/": page("plants.html"),
  ...Object.fromEntries(readdirSync(MEDIA_FOLDER).map((name) => [mediaUrl(name), mediaFile(name)])),
};
