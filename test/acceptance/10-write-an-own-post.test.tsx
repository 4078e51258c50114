import { screen } from "@testing-library/react-native";

import { createPhone, expectCards, switchToFeed, tap } from "@/test/helpers/app";
import { write } from "@/test/helpers/composer";
import { pickedPhoto } from "@/test/helpers/ownPosts";

async function postWithPhotoInDesign() {
  const phone = createPhone();
  phone.library.addFeed({ name: "Design" });
  phone.pickers.pickMedia.mockResolvedValue([pickedPhoto()]);
  await phone.launch();
  await switchToFeed("Design");

  await tap("Write a post");
  await write("<p>Pink stairs</p>");
  await tap("Attach photos or videos");
  await screen.findByLabelText("Remove photo 1");
  await tap("Post");
  return phone;
}

test("an own post with a photo, written in Design, appears there and in Home", async () => {
  await postWithPhotoInDesign();
  await expectCards(["Pink stairs"]);

  await switchToFeed("Home");

  await expectCards(["Pink stairs"]);
  expect(screen.getByLabelText("Photo")).toBeOnTheScreen();
});

test("an edit of its text persists", async () => {
  const phone = await postWithPhotoInDesign();

  await tap("More for Pink stairs");
  await tap("Edit");
  await write("<p>Coral stairs</p>");
  await tap("Save");
  await phone.restart();

  await expectCards(["Coral stairs"]);
  expect(screen.getByLabelText("Photo")).toBeOnTheScreen();
});

test("deleting removes it", async () => {
  await postWithPhotoInDesign();

  await tap("More for Pink stairs");
  await tap("Delete");

  await expectCards([]);
  await switchToFeed("Home");
  await expectCards([]);
});
