import { screen } from "@testing-library/react-native";

import { articlePage, notFound } from "@/test/fakes/Fetcher";
import { fakePost } from "@/test/fakes/posts";
import { createPhone, expectCards, tap } from "@/test/helpers/app";

const link = "https://example.com/tides";

async function savePhotoPost(phone, text, id) {
  const post = fakePost({ id, text, media: ["image"] });
  phone.web.serve(post.routes);
  await phone.share(post.link);
  await tap("Save");
}

async function launchAndFillStorage() {
  const phone = createPhone();
  await phone.launch();
  jest.spyOn(phone.files, "freeBytes").mockResolvedValue(0);
  return phone;
}

async function refetchArticleAs(answer) {
  const phone = createPhone({ [link]: articlePage() });
  await phone.launch();
  await phone.share(link);
  await tap("Save");
  await tap("More for Tide pools");
  phone.web.serve({ [link]: answer });
  await tap("Re-fetch");
}

test("saving with the storage full raises an alert", async () => {
  const phone = await launchAndFillStorage();

  await savePhotoPost(phone, "Low tide", 1);

  expect(await screen.findByText("Storage is full")).toBeOnTheScreen();
});

test("the storage alert is not repeated for the next save", async () => {
  const phone = await launchAndFillStorage();
  await savePhotoPost(phone, "Low tide", 1);
  await tap("OK");

  await savePhotoPost(phone, "High tide", 2);

  await expectCards(["High tide", "Low tide"]);
  expect(screen.queryByText("Storage is full")).toBeNull();
});

test("a re-fetch that works says that the copy is up to date", async () => {
  await refetchArticleAs(articlePage());

  expect(await screen.findByText("Your copy is up to date.")).toBeOnTheScreen();
});

test("a re-fetch of a source that is gone says that the copy is kept", async () => {
  await refetchArticleAs(notFound);

  expect(await screen.findByText(/Your copy is unchanged\.$/)).toBeOnTheScreen();
});
