import { expect, test } from "./preview";

test("a post written offline keeps the formatting given to it", async ({ page, preview }) => {
  await preview.setOffline(true);
  await page.getByLabel("Write a post").click();
  const editor = page.locator("[contenteditable]");
  await expect(editor).toBeFocused();

  await page.getByLabel("Numbered list").click();
  await page.getByLabel("Bold").click();
  await editor.pressSequentially("Lemons");
  await page.getByRole("button", { name: "Post", exact: true }).click();

  const card = page.getByRole("article");
  await expect(card.getByText("1.")).toBeVisible();
  await expect(card.getByText("Lemons")).toHaveCSS("font-weight", "800");
});
