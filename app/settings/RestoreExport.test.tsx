import { truncateSync } from "node:fs";

import { screen } from "@testing-library/react-native";

import { createPhone, type Phone, tap } from "@/test/helpers/app";
import { addPhoto, asPicked, exportFiles } from "@/test/helpers/exports";
import { createTestLibrary } from "@/test/helpers/library";
import { openSetting } from "@/test/helpers/settings";

async function exportOfOnePhoto(): Promise<string> {
  const old = createTestLibrary();
  await addPhoto(old);
  return (await exportFiles(old))[0];
}

async function restore(phone: Phone, zip: string) {
  phone.pickers.pickFiles.mockResolvedValue([asPicked(zip)]);
  await openSetting(phone, "Restore");
  await tap("Choose a ZIP");
}

test("an export is restored with no request to any site", async () => {
  const phone = createPhone();

  await restore(phone, await exportOfOnePhoto());

  expect(await screen.findByText("1 item restored")).toBeVisible();
  expect(phone.web.requests).toEqual([]);
});

test("a damaged export says so", async () => {
  const zip = await exportOfOnePhoto();
  truncateSync(zip, 500);

  await restore(createPhone(), zip);

  expect(await screen.findByText(/is damaged or incomplete/)).toBeVisible();
});
