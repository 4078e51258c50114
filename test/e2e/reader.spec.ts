import type { Page } from "@playwright/test";

import { activeMarkup } from "@/test/helpers/activeMarkup";

import { test as base, expect } from "./preview";

const paragraph = (n: number) =>
  `<p>Pool ${n} lies a little lower than the last. The tide goes out twice a day, and each time it
  leaves a row of small ponds among the rocks, where crabs and anemones wait for the sea.</p>`;
const paragraphs = Array.from({ length: 40 }, (_, n) => paragraph(n + 1)).join("");
const picture = '<svg xmlns="http://www.w3.org/2000/svg" width="640" height="360"/>';

const press = (page: Page, name: string) => page.getByRole("button", { name, exact: true }).click();
const showOriginal = (page: Page) => page.getByRole("tab", { name: "Original page" }).click();
const article = (page: Page) => page.frameLocator('iframe[title="Article"]');
const snapshot = (page: Page) => page.frameLocator('iframe[title="Saved page"]');
const pool = (page: Page, n: number) => article(page).getByText(`Pool ${n} lies`);

async function scrollToPool(page: Page, n: number) {
  await pool(page, n).evaluate(async (element) => {
    await document.fonts.ready;
    element.scrollIntoView();
  });
  await expect(page.getByLabel("Reading progress")).not.toHaveAttribute("aria-valuenow", "0");
}

/** `saveArticle` saves "Tide pools" from the local site, with more markup around its paragraphs. */
const test = base.extend<{ saveArticle: (before?: string, after?: string) => Promise<void> }>({
  saveArticle: ({ page, preview, site }, runJourney) =>
    runJourney(async (before = "", after = "") => {
      const html = `<!doctype html><title>Tide pools</title>
        <article><h1>Tide pools</h1>${before}${paragraphs}${after}</article>`;
      await preview.share(site.serve("/tides", "text/html", html));
      await press(page, "Save");
      await expect(page.getByText(/min read/)).toBeVisible();
    }),
});

test("a picture whose file is gone leaves no broken icon", async ({ page, site, saveArticle }) => {
  site.serve("/crab.svg", "image/svg+xml", picture);
  await saveArticle('<img src="crab.svg" alt="A crab">');
  await page.route("**/items/**/*.svg", (route) => route.fulfill({ status: 404 }));
  await page.reload();

  await press(page, "Open Tide pools");

  await expect(pool(page, 1)).toBeVisible();
  await expect(article(page).locator("img")).toHaveCount(0);
});

test("both tabs show their pictures after the site has gone", async ({
  page,
  site,
  saveArticle,
}) => {
  site.serve("/crab.svg", "image/svg+xml", picture);
  site.serve("/site.css", "text/css", '@import "more.css";');
  site.serve("/more.css", "text/css", "h1 { color: rgb(0, 128, 128) }");
  await saveArticle(
    '<link rel="stylesheet" href="site.css"><img data-src="crab.svg" alt="A crab">',
  );

  site.stop();
  await page.reload();
  await press(page, "Open Tide pools");

  await expect(pool(page, 1)).toBeVisible();
  await expect(article(page).getByAltText("A crab")).toHaveJSProperty("naturalWidth", 640);

  await showOriginal(page);
  await expect(snapshot(page).getByRole("heading")).toHaveCSS("color", "rgb(0, 128, 128)");
  await expect(snapshot(page).getByAltText("A crab")).toHaveJSProperty("naturalWidth", 640);
});

test("a page full of active content runs and requests nothing", async ({
  page,
  site,
  saveArticle,
}) => {
  const { origin } = new URL(site.serve("/", "text/html", ""));
  await saveArticle(Object.values(activeMarkup(origin)).join(""));
  const requestsWhileSaving = [...site.requests];
  // The browser reports even a request that the page's policy then blocks.
  const attempts: string[] = [];
  page.on("request", (request) => attempts.push(request.url()));

  await press(page, "Open Tide pools");
  await expect(pool(page, 1)).toBeVisible();
  await showOriginal(page);
  await snapshot(page).getByText("Tap for tides").click();
  await snapshot(page).getByRole("link", { name: "Top" }).click();
  await expect(snapshot(page).getByText("Pool 40 lies")).toBeVisible();

  await expect(article(page).locator("html")).not.toHaveAttribute("data-ran");
  await expect(snapshot(page).locator("html")).not.toHaveAttribute("data-ran");
  expect(attempts.filter((url) => url.startsWith(origin))).toEqual([]);
  expect(site.requests).toEqual(requestsWhileSaving);
});

test("the words being read stay in view through Aa changes and a turn", async ({
  page,
  saveArticle,
}) => {
  await saveArticle();
  await press(page, "Open Tide pools");
  await scrollToPool(page, 20);

  await press(page, "Font, size and theme");
  await page.getByRole("radio", { name: "Mono" }).click();
  for (let size = 18; size < 24; size++) await press(page, "Larger text");
  await expect(pool(page, 20)).toHaveCSS("font-size", "24px");
  await expect(pool(page, 20)).toBeInViewport({ ratio: 0.7 });

  await page.setViewportSize({ width: 844, height: 390 });
  await expect(pool(page, 20)).toBeInViewport({ ratio: 0.7 });
});

test("an article reopens where it was left", async ({ page, saveArticle }) => {
  await saveArticle();
  await press(page, "Open Tide pools");
  await scrollToPool(page, 20);

  await press(page, "Back");
  await press(page, "Open Tide pools");

  await expect(pool(page, 20)).toBeInViewport({ ratio: 0.9 });
});

test("scrolling to the end marks the article as read", async ({ page, saveArticle }) => {
  await saveArticle();
  await press(page, "Open Tide pools");

  await scrollToPool(page, 40);
  await press(page, "More");

  await expect(page.getByRole("button", { name: "Mark as unread" })).toBeVisible();
});

test("a footnote opens over the text", async ({ page, saveArticle }) => {
  await saveArticle(
    '<p>There are two tides a day on nearly every coast.<sup><a href="#note">1</a></sup></p>',
    '<ol><li id="note">A few coasts have only one, and a few others have four.</li></ol>',
  );
  await press(page, "Open Tide pools");

  await article(page).getByRole("link", { name: "1", exact: true }).click();

  await expect(article(page).getByRole("dialog")).toContainText("A few coasts");
  await expect(pool(page, 1)).toBeInViewport();
});

test("the text is set in the bundled font", async ({ page, saveArticle }) => {
  await saveArticle();
  await press(page, "Open Tide pools");

  const faces = await pool(page, 1).evaluate(async (text) => {
    const loaded = await document.fonts.load(`1em ${getComputedStyle(text).fontFamily}`);
    return loaded.map((face) => face.family);
  });

  expect(faces).toEqual(["reader-serif"]);
});

test("the tabs sit in the middle of the bar", async ({ page, saveArticle }) => {
  await saveArticle();
  await press(page, "Open Tide pools");

  const tabs = await page.getByRole("tablist").filter({ hasText: "Reader" }).boundingBox();

  expect(tabs!.x + tabs!.width / 2).toBeCloseTo(page.viewportSize()!.width / 2, 0);
});
