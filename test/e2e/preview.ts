import { test as base, expect, type Locator, type Page } from "@playwright/test";

import { type Site, startSite } from "./site";

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole("button", { name, exact: true });
}

/** Does what the phone's system would, through the preview's control. */
function drivePreview(page: Page) {
  const control = page.getByRole("dialog", { name: "Preview controls" });
  const openControl = () => page.getByTitle("Preview controls").dispatchEvent("click");
  const press = (name: string) => control.getByRole("button", { name }).click();

  async function setSwitch(label: string, on: boolean) {
    await openControl();
    await control.getByLabel(label).setChecked(on);
    await press("Close");
  }

  async function share(text: string) {
    await openControl();
    await control.getByLabel("Text to share").fill(text);
    await press("Share");
  }

  return {
    share,
    /** Shares the text, and accepts the form as it stands. */
    async save(text: string) {
      await share(text);
      await button(page, "Save").click();
      await expect(button(page, "Save")).toBeHidden();
    },
    setOffline: (offline: boolean) => setSwitch("Offline", offline),
    setInBackground: (inBackground: boolean) => setSwitch("In the background", inBackground),
  };
}

export type Preview = ReturnType<typeof drivePreview>;

/** `preview` opens the app with an empty library, and fails the journey on any uncaught error. */
export const test = base.extend<{ preview: Preview; site: Site }>({
  preview: async ({ page }, runJourney) => {
    const uncaught: Error[] = [];
    page.on("pageerror", (error) => uncaught.push(error));
    // Without Fast Refresh, editing a file cannot reload the page mid-journey.
    await page.routeWebSocket(/\/(hot|message)/, () => {});
    // No journey needs the internet, and an official player must not reach for it.
    await page.route(/^https:/, (route) => route.abort());
    await page.goto("/");
    await runJourney(drivePreview(page));
    expect(uncaught).toEqual([]);
  },
  // eslint-disable-next-line no-empty-pattern -- Playwright requires the braces.
  site: async ({}, runJourney) => {
    const site = await startSite();
    await runJourney(site);
    site.stop();
  },
});

export { expect };
