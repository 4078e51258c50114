import { screen } from "@testing-library/react-native";

import { tap } from "@/test/helpers/app";
import { openReader } from "@/test/helpers/reader";
import { launchWith, playingFiles } from "@/test/helpers/videos";

async function readArticleWithVideoAt(localPath: string | null) {
  await launchWith({ title: "Tides", article: {}, media: [{ type: "video", localPath }] });
  await openReader("Tides");
}

test("an article's kept video plays from the Reader", async () => {
  await readArticleWithVideoAt("items/tides/surf.mp4");

  await tap("Play");

  expect(playingFiles()).toEqual(["surf.mp4"]);
});

test("a video that was not kept is not offered", async () => {
  await readArticleWithVideoAt(null);

  expect(screen.queryByLabelText("Play")).toBeNull();
});
