import { chromium, type FullConfig } from "@playwright/test";

/** Metro's first build can take minutes, which no journey's own time limit should have to cover. */
export default async function buildBundle({ projects }: FullConfig): Promise<void> {
  const { baseURL, launchOptions } = projects[0]!.use;
  const browser = await chromium.launch(launchOptions);
  const page = await browser.newPage({ baseURL });
  await page.goto("/", { timeout: 600_000 }).finally(() => browser.close());
}
