import { screen } from "@testing-library/react-native";

import { createPhone, tap, type } from "@/test/helpers/app";

async function openEditor(phone, button) {
  await phone.launch();
  await tap("Library");
  await tap(button);
}

test("a feed with no name is not saved, and the field says why", async () => {
  await openEditor(createPhone(), "New feed");

  await tap("Save");

  expect(screen.getByRole("alert")).toHaveTextContent("Give the feed a name");
});

test("leaving with unsaved changes asks first", async () => {
  await openEditor(createPhone(), "New feed");
  await type("Name", "Coast");

  await tap("Back");

  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

test("with no biometrics enrolled, the lock is disabled and explained", async () => {
  const phone = createPhone();
  phone.biometrics.enrolled.mockResolvedValue("passcode");

  await openEditor(phone, "New feed");

  expect(await screen.findByText(/Set up a face or fingerprint/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Lock with biometrics")).toBeDisabled();
});

test("a locked feed's editor does not open without an unlock", async () => {
  const phone = createPhone();
  phone.library.addFeed({ name: "Gifts", locked: true });
  phone.biometrics.prompt.mockResolvedValue("refused");

  await openEditor(phone, "Edit Gifts");

  expect(screen.queryByText("Edit feed")).not.toBeOnTheScreen();
});

test("deleting a locked feed first says how many items will appear in Home", async () => {
  const phone = createPhone();
  phone.library.addItem({ feeds: [phone.library.addFeed({ name: "Gifts", locked: true })] });
  await openEditor(phone, "Edit Gifts");

  await tap("Delete feed");

  expect(screen.getByText(/1 item will appear in Home/)).toBeOnTheScreen();
});
