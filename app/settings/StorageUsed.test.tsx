import { screen } from "@testing-library/react-native";

import { createPhone, tap } from "@/test/helpers/app";
import { addPhoto } from "@/test/helpers/exports";
import { doubleTextSize } from "@/test/helpers/largeText";
import { openSetting } from "@/test/helpers/settings";

test("a large save's media can be removed from Storage", async () => {
  const phone = createPhone();
  await addPhoto(phone.library, "pixels", { text: "Low tide" });
  await openSetting(phone, "Storage used");

  await tap("Remove media from Low tide");
  await tap("Remove media, keep text");

  await screen.findByText("Media removed");
  expect(await phone.library.storedFiles()).toEqual([]);
});

test("a content warning stays folded among the largest saves", async () => {
  const phone = createPhone();
  await addPhoto(phone.library, "pixels", {
    contentWarning: "Spoilers",
    text: "The sister did it",
  });

  await openSetting(phone, "Storage used");

  expect(await screen.findByLabelText("Remove media from Spoilers")).toBeVisible();
  expect(screen.queryByText("The sister did it")).toBeNull();
});

test('with large text, "Remove media" has a line to itself', async () => {
  const phone = createPhone();
  doubleTextSize();
  await addPhoto(phone.library);

  await openSetting(phone, "Storage used");

  expect(await screen.findByText("Remove media", { normalizer: (text) => text })).toBeVisible();
});
