import type { Page } from "@playwright/test";

import { button, expect, type Preview, test } from "./preview";

const LINKS_IN_A_SHARE = 50;
const HEADER_HEIGHT = 68;
const SETTLING_MS = 300;

const linkTo = (number: number) => `https://notes.example/${number}`;
const card = (page: Page, number: number) => button(page, `Open ${linkTo(number)}`);
const topOf = async (page: Page, number: number) => (await card(page, number).boundingBox())?.y;

/** Saves links offline, so that each stays a plain card. Low numbers are the newest. */
async function fillFeed(page: Page, preview: Preview, count: number) {
  await preview.setOffline(true);
  const links = Array.from({ length: count }, (_, index) => linkTo(count - index));
  while (links.length > 0) await preview.save(links.splice(0, LINKS_IN_A_SHARE).join(" "));
  await expect(page.getByRole("status")).toBeHidden();
}

async function scrollToCard(page: Page, number: number) {
  await page.mouse.move(200, 400);
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(card(page, number)).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [0] });

  // The list corrects its offset as it measures new rows, so centre the card until it stays put.
  await expect(async () => {
    const before = await topOf(page, number);
    await card(page, number).evaluate((element) => element.scrollIntoView({ block: "center" }));
    await page.waitForTimeout(SETTLING_MS);
    expect(await topOf(page, number)).toBe(before);
  }).toPass();
}

test("opening card 200, moving it and going back keeps the place", async ({ page, preview }) => {
  await fillFeed(page, preview, 250);
  await scrollToCard(page, 200);
  const place = await topOf(page, 200);

  await card(page, 200).click();
  await button(page, "More").click();
  await button(page, "Move to feeds").click();
  await button(page, "New feed").click();
  await page.getByLabel("New feed's name").fill("Coast");
  await button(page, "Create").click();
  await button(page, "Move").click();
  await button(page, "Back").click();

  await expect.poll(() => topOf(page, 200)).toBe(place);
});

test("resizing the window keeps the place", async ({ page, preview }) => {
  await fillFeed(page, preview, 150);
  await scrollToCard(page, 75);

  await page.setViewportSize({ width: 1440, height: 900 });

  await expect(page.getByRole("navigation", { name: "Sidebar" })).toBeVisible();
  await expect(card(page, 75)).toBeInViewport();
});

test("a new save comes into view at the top", async ({ page, preview }) => {
  await fillFeed(page, preview, 20);

  await preview.save(linkTo(0));

  await expect(card(page, 0)).toBeInViewport();
  expect(await topOf(page, 0)).toBeGreaterThan(HEADER_HEIGHT);
});

test("pressing the current tab scrolls to the top", async ({ page, preview }) => {
  await fillFeed(page, preview, 50);
  await preview.save(linkTo(0));
  await scrollToCard(page, 25);

  await page.getByRole("tab", { name: "Feed" }).click();

  await expect(card(page, 0)).toBeInViewport();
});
