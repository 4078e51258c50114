import { expect, test } from "./preview";

test("the app starts without asking any other site for anything", async ({ page, baseURL }) => {
  const elsewhere: string[] = [];
  page.on("request", (request) => {
    if (new URL(request.url()).origin !== baseURL) elsewhere.push(request.url());
  });

  await page.goto("/");

  await expect(page.getByRole("tab", { name: "Library" })).toBeVisible();
  expect(elsewhere).toEqual([]);
});

test("a link shared offline outlasts a reload, and is fetched once back online", async ({
  page,
  preview,
  site,
}) => {
  const link = site.serve("/tides", "text/html", "<title>Tide tables</title>");
  await preview.setOffline(true);
  await preview.share(link);
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page.getByText("Nothing saved yet")).toBeHidden();
  await page.reload();
  expect(site.requests).toEqual([]);

  await preview.setOffline(false);

  await expect(page.getByText("Tide tables")).toBeVisible();
});
