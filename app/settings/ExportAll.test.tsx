import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createNodeOutsideFolder } from "@/test/fakes/OutsideFolder";
import { createPhone, tap } from "@/test/helpers/app";
import { addPhoto, limitPartsTo } from "@/test/helpers/exports";
import { openSetting } from "@/test/helpers/settings";
import { temporaryFolder } from "@/test/helpers/temporaryFolder";

test("with a locked feed, a refused unlock exports nothing", async () => {
  const phone = createPhone();
  phone.library.addFeed({ locked: true });
  phone.biometrics.prompt.mockResolvedValue("refused");
  await openSetting(phone, "Export all");

  await tap("Export as ZIP");
  await screen.findByLabelText("Export as ZIP");

  expect(phone.biometrics.prompt).toHaveBeenCalled();
  expect(phone.handoff.shareFile).not.toHaveBeenCalled();
});

test("after an unlock, the export holds the locked items too", async () => {
  const phone = createPhone();
  phone.library.addItem({ feeds: [phone.library.addFeed({ locked: true })] });
  await openSetting(phone, "Export all");

  await tap("Export as ZIP");

  expect(await screen.findByText("1 item packed")).toBeVisible();
});

test("a relock takes away the count that included locked items", async () => {
  const phone = createPhone();
  phone.library.addItem({ feeds: [phone.library.addFeed({ locked: true })] });
  await openSetting(phone, "Export all");
  await tap("Export as ZIP");
  await screen.findByText("1 item packed");

  await phone.setPhase("background");
  await phone.setPhase("active");

  expect(screen.queryByText("1 item packed")).toBeNull();
});

test("a library too large for one ZIP goes to a chosen folder", async () => {
  const limit = limitPartsTo({ bytes: 50_000 });
  const phone = createPhone();
  await addPhoto(phone.library, new Uint8Array(60_000));
  phone.pickers.pickFolder.mockResolvedValue({ bookmark: "backups", name: "Backups" });
  phone.outsideFolders.openChosen.mockResolvedValue(
    createNodeOutsideFolder(temporaryFolder(), phone.files),
  );
  await openSetting(phone, "Export all");

  await tap("Export as ZIP");
  await screen.findByText("Too large for one ZIP");
  await tap("Save to a folder");

  expect(await screen.findByText(/^Saved in Backups\/tuckaway-/)).toBeVisible();
  limit.restore();
});

test("Cancel is not live at once, so that a double tap does not stop the export", async () => {
  const phone = createPhone();
  phone.pickers.pickFolder.mockReturnValue(new Promise(() => {}));
  await openSetting(phone, "Export all");

  fireEvent.press(screen.getByLabelText("Save to a folder"));

  expect(screen.getByLabelText("Cancel")).toBeDisabled();
  await waitFor(() => expect(screen.getByLabelText("Cancel")).toBeEnabled());
});
