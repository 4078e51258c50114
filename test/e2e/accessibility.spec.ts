import type { Page } from "@playwright/test";

import { findAccessFaults } from "./accessFaults";
import { button, expect, test } from "./preview";

test.use({ viewport: { width: 320, height: 568 } });

/** Presses each control in turn, and checks every screen on the way. */
async function walk(page: Page, labels: (string | RegExp)[]) {
  const check = (message: string) =>
    expect.soft.poll(() => page.evaluate(findAccessFaults), { message, timeout: 3000 }).toEqual([]);

  await check("at the start");
  for (const label of labels) {
    await page.getByLabel(label, { exact: true }).filter({ visible: true }).last().click();
    await check(`after ${label}`);
  }
}

const openCard = /^Open (?!original)/;

const savedScreens = [
  {
    name: "an article",
    link: "https://smallkitchen.example/miso-ramen",
    labels: [openCard, "Font, size and theme"],
  },
  {
    name: "a post with photos",
    link: "https://bsky.app/profile/ines.example/post/north",
    labels: [openCard, "More", "Move to feeds", "Cancel", "Back", /^Photo/],
  },
  { name: "a video", link: "https://social.example/@tomas/1", labels: [/^Play /, "Watch"] },
  { name: "a profile", link: "https://bsky.app/profile/ines.example", labels: [openCard] },
  { name: "an episode", link: "https://podcasts.apple.com/podcast/id0?i=1", labels: [openCard] },
  {
    name: "a failed save",
    link: "https://journal.example/a-page-that-is-gone",
    labels: ["Library", "Needs attention"],
  },
];

for (const { name, link, labels } of savedScreens) {
  test(`the screens of ${name} are accessible`, async ({ page, preview }) => {
    await preview.save(link);
    await expect(button(page, /^More for/)).toBeVisible();
    await expect(page.getByText(/Saving…|Waiting to save/)).toBeHidden();

    await walk(page, labels);
  });
}

const settingsPages = [
  "Appearance",
  "Reader defaults",
  "Storage used",
  "Import links",
  "Export all",
  "Restore",
  "Privacy",
];

const otherScreens = {
  "saving, searching and writing": ["Add a link", "Cancel", "Search", "Back", "Write a post"],
  feeds: [/^Switch feed/, "New feed", "Hide from Home", "Back"],
  Settings: ["Settings", ...settingsPages.flatMap((name) => [name, "Back"])],
};

for (const [name, labels] of Object.entries(otherScreens)) {
  test(`the screens for ${name} are accessible`, async ({ page, preview }) => {
    await preview.save("https://windowsill.example/");

    await walk(page, labels);
  });
}

test("the Tab key goes into a sheet, and not through the screen under it", async ({
  page,
  preview,
}) => {
  await preview.save("https://windowsill.example/");
  await button(page, "Add a link").press("Enter");

  await page.keyboard.press("Tab");

  await expect(page.getByLabel("Link", { exact: true })).toBeFocused();
});
