import { screen } from "@testing-library/react-native";

import { fakePost } from "@/test/fakes/posts";
import { createPhone, switchToFeed, tap, type } from "@/test/helpers/app";

test("a post saved into a video-only feed shows in Home, and not in that feed", async () => {
  const post = fakePost({ text: "Salt the water first" });
  await createPhone(post.routes).launch();
  await tap(/^Switch feed/);
  await tap("New feed");
  await type("Name", "Cooking");
  for (const kind of ["Posts", "Profiles", "Articles", "Own posts", "Links", "Episodes"])
    await tap(kind);
  await tap("Save");
  await switchToFeed("Cooking");

  await tap("Add a link");
  await type("Link", post.link);
  await tap("Save");

  await screen.findByText("Saved");
  await switchToFeed("Home");
  expect(await screen.findByText("Salt the water first")).toBeOnTheScreen();
  await switchToFeed("Cooking");
  expect(screen.getByText("This feed's filter hides 1 item")).toBeOnTheScreen();
  expect(screen.queryByText("Salt the water first")).not.toBeOnTheScreen();
});
