import { readCopy } from "@/db/copies";
import { removeMedia } from "@/services/storage/removeMedia";
import { createFakeImages } from "@/test/fakes/Images";
import { fakePost } from "@/test/fakes/posts";
import { exportFiles, restoreFiles } from "@/test/helpers/exports";
import { createSaver } from "@/test/helpers/saving";

async function exportThenRemoveMedia({ isVideoExported = true } = {}) {
  const post = fakePost({ media: ["video"] });
  const { save, library } = createSaver(post.routes);
  const { id, media } = await save(post.link);
  if (!isVideoExported) await library.files.remove(media[0].localPath);
  const exported = await exportFiles(library);
  await removeMedia(library, createFakeImages(library.files), id);
  return { library, id, media, restore: () => restoreFiles(library, exported) };
}

test("restore brings back media that was removed since the export", async () => {
  const { library, id, media, restore } = await exportThenRemoveMedia();

  await restore();

  expect(library.item(id).media).toEqual(media);
  expect(await library.storedFiles()).toContain(media[0].localPath);
});

test("restoring removed media a second time changes nothing", async () => {
  const { library, id, restore } = await exportThenRemoveMedia();
  await restore();
  const copy = readCopy(library.db, id);

  await restore();

  expect(readCopy(library.db, id)).toEqual(copy);
});

test("an export that lacks the removed media leaves the copy as it is", async () => {
  const { library, id, restore } = await exportThenRemoveMedia({ isVideoExported: false });
  const copy = readCopy(library.db, id);

  await restore();

  expect(readCopy(library.db, id)).toEqual(copy);
});
