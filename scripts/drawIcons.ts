import { readFileSync } from "node:fs";

import { chromium } from "@playwright/test";

import { findChromium } from "./findChromium";

const FOLDER = "assets/icons";
const SLATE = "linear-gradient(#2B3A52, #0F172A)";
/** Android's launchers show only the middle two thirds of an adaptive icon. */
const ADAPTIVE_SCALE = 0.68;

const icons = [
  { png: "icon", svg: "mark", scale: 1.1, background: SLATE },
  { png: "splash", svg: "mark", scale: 1, background: "none" },
  { png: "adaptive", svg: "mark", scale: ADAPTIVE_SCALE, background: "none" },
  { png: "monochrome", svg: "monochrome", scale: ADAPTIVE_SCALE, background: "none" },
];

async function drawIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } });
  for (const { png, svg, scale, background } of icons) {
    const style = `body { margin: 0; background: ${background} } svg { display: block; scale: ${scale} }`;
    await page.setContent(`<style>${style}</style>${readFileSync(`${FOLDER}/${svg}.svg`, "utf8")}`);
    await page.screenshot({ path: `${FOLDER}/${png}.png`, omitBackground: background === "none" });
  }
  await browser.close();
}

void drawIcons();
