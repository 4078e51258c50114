import { screen } from "@testing-library/react-native";

import { fakePost } from "@/test/fakes/posts";
import { createPhone, expectCards, switchToFeed, tap, type } from "@/test/helpers/app";

test("an item saved only to a feed hidden from Home is not listed in Home", async () => {
  const post = fakePost({ text: "Quarterly figures" });
  const phone = createPhone(post.routes);
  await phone.launch();
  await tap(/^Switch feed/);
  await tap("New feed");
  await type("Name", "Work");
  await tap("Hide from Home");
  await tap("Save");
  await phone.share(post.link);
  await tap("Save");
  await expectCards(["Quarterly figures"]);

  await switchToFeed("Home");

  expect(
    screen.getByText("Nothing saved yet — share a link to the app or tap +"),
  ).toBeOnTheScreen();
});
