import { readFileSync } from "node:fs";

import type { Page } from "@playwright/test";

import { button, expect, test } from "./preview";

const video = readFileSync("test/fixtures/video/picture.mp4");

/** The addresses of the videos whose picture is moving. */
const playing = (page: Page) =>
  page
    .locator("video")
    .evaluateAll((videos: HTMLVideoElement[]) =>
      videos.filter(({ paused, currentTime }) => !paused && currentTime > 0).map(({ src }) => src),
    );

test.beforeEach(async ({ page, preview, site }) => {
  for (const name of ["snow.mp4", "surf.mp4"]) {
    await preview.share(site.serve(`/${name}`, "video/mp4", video));
    await button(page, "Save").click();
    await expect(button(page, `Play ${name}`)).toContainText("On device");
  }
  await expect(button(page, "Play surf.mp4")).toBeInViewport();
  site.stop();
});

test("a kept video plays with its source stopped, and pages to the next", async ({ page }) => {
  await button(page, "Play surf.mp4").click();
  await expect.poll(() => playing(page)).toHaveLength(1);
  const first = await page.locator("video").evaluate(({ src }: HTMLVideoElement) => src);

  await button(page, "Full screen").click();
  await expect(button(page, "Pause")).toBeVisible();
  await expect.poll(() => playing(page)).toEqual([first]);

  await button(page, "Next video").click();

  await expect(button(page, "Open snow.mp4")).toBeInViewport();
  await expect.poll(() => playing(page)).toEqual([expect.not.stringContaining(first)]);
});

test("a video stops when it is scrolled away", async ({ page }) => {
  await page.setViewportSize({ width: 390, height: 480 });
  await button(page, "Play surf.mp4").click();
  await expect.poll(() => playing(page)).toHaveLength(1);

  await page.mouse.wheel(0, 1000);

  await expect(page.locator("video")).toHaveCount(0);
});

test("a mouse that drags past half the page and rests there turns it", async ({ page }) => {
  await page.getByLabel("Watch", { exact: true }).click();
  await expect(button(page, "Pause")).toBeVisible();

  await page.mouse.move(200, 620);
  await page.mouse.down();
  await page.mouse.move(200, 110, { steps: 20 });
  // Drifting back takes all the speed out of the drag.
  await page.mouse.move(200, 130, { steps: 20 });
  await page.mouse.up();

  await expect(button(page, "Next video")).toBeDisabled();
});
