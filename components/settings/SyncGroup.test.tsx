import { screen } from "@testing-library/react-native";

import { writePlace } from "@/db/sync/state";
import { createPhone, type Phone, tap } from "@/test/helpers/app";

function phoneWithFolder() {
  const phone = createPhone();
  phone.pickers.pickFolder.mockResolvedValue({ bookmark: "shared", name: "Shared notes" });
  return phone;
}

async function openSettings(phone: Phone) {
  await phone.launch();
  await tap("Settings");
}

test("with sync off, the banner says that saves are only on this device", async () => {
  await openSettings(phoneWithFolder());

  expect(screen.getByText("Only on this device")).toBeOnTheScreen();
});

test("turning sync on asks for a folder, syncs, and shows when", async () => {
  const phone = phoneWithFolder();
  phone.library.addItem();
  await openSettings(phone);

  await tap("Sync");

  expect(await screen.findByText("Last synced")).toBeOnTheScreen();
  expect(screen.getByText("Shared notes")).toBeOnTheScreen();
  expect(phone.cloud.batches.size).toBe(1);
});

test("cancelling the folder picker leaves sync off", async () => {
  const phone = phoneWithFolder();
  phone.pickers.pickFolder.mockResolvedValue(null);
  await openSettings(phone);

  await tap("Sync");

  expect(screen.getByRole("switch", { name: "Sync" })).not.toBeChecked();
});

test("with a locked feed, a refused unlock opens no picker", async () => {
  const phone = phoneWithFolder();
  phone.library.addFeed({ locked: true });
  phone.biometrics.prompt.mockResolvedValue("refused");
  await openSettings(phone);

  await tap("Sync folder");

  expect(phone.pickers.pickFolder).not.toHaveBeenCalled();
});

describe.each(["Sync", "Sync media"])('with a locked feed, turning on "%s"', (name) => {
  /** A place was chosen earlier, so the switch alone would send the library there. */
  function lockedPhone() {
    const phone = createPhone();
    phone.library.addFeed({ locked: true });
    writePlace(phone.db, { type: "folder", bookmark: "shared", name: "Shared notes" });
    return phone;
  }

  test("does nothing after a refused unlock", async () => {
    const phone = lockedPhone();
    phone.biometrics.prompt.mockResolvedValue("refused");
    await openSettings(phone);

    await tap(name);

    expect(phone.biometrics.prompt).toHaveBeenCalledTimes(1);
    expect(screen.getByRole("switch", { name })).not.toBeChecked();
  });

  test("works after an unlock", async () => {
    await openSettings(lockedPhone());

    await tap(name);

    expect(await screen.findByRole("switch", { name, checked: true })).toBeOnTheScreen();
  });
});

test("signed out of iCloud, the banner says why the app is local-only", async () => {
  const phone = phoneWithFolder();
  phone.outsideFolders.openICloud = async () => null;
  phone.openSyncStore.mockResolvedValue(null);
  await openSettings(phone);

  await tap("iCloud");

  expect(await screen.findByText(/Sign in to iCloud/)).toBeOnTheScreen();
});

test('after a refusal, "Sync now" sends what waited', async () => {
  const phone = phoneWithFolder();
  phone.library.addItem();
  phone.cloud.isFull = true;
  await openSettings(phone);
  await tap("Sync");
  await screen.findByText("Sync didn't finish");

  phone.cloud.isFull = false;
  await tap("Sync now");

  expect(await screen.findByText("Last synced")).toBeOnTheScreen();
});

test('"Sync media" stays on after a restart', async () => {
  const phone = phoneWithFolder();
  await openSettings(phone);
  await tap("Sync media");

  await phone.restart();
  await tap("Settings");

  expect(screen.getByRole("switch", { name: "Sync media" })).toBeChecked();
});
