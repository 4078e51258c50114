import { waitFor } from "@testing-library/react-native";

import { fakePost } from "@/test/fakes/posts";
import { createPhone, expectCards, tap } from "@/test/helpers/app";

test("a video post saved as text and thumbnail stores one small picture and no video", async () => {
  const post = fakePost({ text: "Seals at dawn", media: ["video"] });
  const { library, images, launch, share } = createPhone(post.routes);
  await launch();

  await share(post.link);
  await tap("Text and thumbnail");
  await tap("Save");

  await expectCards(["Seals at dawn"]);
  const { media, thumbnailPath } = library.item(library.homeItems()[0]);
  expect(media).toEqual([]);
  expect(images.shrink).toHaveBeenCalledWith(expect.any(String), thumbnailPath, 640);
  await waitFor(async () => expect(await library.storedFiles()).toEqual([thumbnailPath]));
});
