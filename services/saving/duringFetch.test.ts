import { readCopy, replaceCopy } from "@/db/copies";
import { findJob, removeJob } from "@/db/jobs";
import { removeMedia } from "@/services/storage/removeMedia";
import { articlePage, notFound } from "@/test/fakes/Fetcher";
import { createFakeImages } from "@/test/fakes/Images";
import { type Answer, jpeg } from "@/test/fakes/Web";
import { createSaver } from "@/test/helpers/saving";

import { refetchItems } from "./refetch";

const link = "https://example.com/tides";
const [crab, gull] = ["https://example.com/crab.jpg", "https://example.com/gull.jpg"];
const article = articlePage({ body: `<img src="${crab}"><img src="${gull}">` });

/** A route whose first answer waits for something else to happen. */
function after(event: () => unknown, answer: Answer) {
  return jest
    .fn(async () => answer)
    .mockImplementationOnce(async () => {
      await event();
      return answer;
    });
}

const pathsOf = (library, id) => readCopy(library.db, id).files.map((file) => file.path);

/** As sync does when another device's copy wins. */
function receiveCopy(library, id, content) {
  const copy = readCopy(library.db, id);
  replaceCopy(library.db, id, {
    content: { ...copy.content, thumbnailPath: null, ...content },
    ...{ media: [], article: null, files: [] },
  });
}

test("media that is removed and asked for again during a re-fetch is downloaded afresh", async () => {
  const saver = createSaver({ [link]: article, [crab]: jpeg, [gull]: jpeg });
  const { library } = saver;
  const { id } = await saver.save(link);
  async function removeAndAskAgain() {
    await removeMedia(library, createFakeImages(library.files), id);
    saver.accept(link);
  }
  saver.web.serve({ [link]: after(removeAndAskAgain, article) });

  await saver.refetch({ id });

  expect(pathsOf(library, id)).toEqual(await library.storedFiles());
});

test("a file that the item lost during the downloads is not named by the new copy", async () => {
  const { save, refetch, web, library } = createSaver({ [link]: article, [crab]: jpeg });
  const { id, media } = await save(link);
  async function loseFirstPicture() {
    receiveCopy(library, id, { status: "partial" });
    await library.files.remove(media[0].localPath);
  }
  web.serve({ [gull]: after(loseFirstPicture, jpeg) });

  await refetch({ id });

  expect(pathsOf(library, id)).toEqual(await library.storedFiles());
});

test("media that is asked for during the downloads of a text-only save is kept", async () => {
  const { save, accept, web } = createSaver({ [link]: article, [gull]: jpeg });
  web.serve({ [crab]: after(() => accept(link), jpeg) });

  expect((await save(link, { mediaMode: "textThumb" })).media).toHaveLength(2);
});

test("a partial copy that arrives during a fetch is not marked failed by it", async () => {
  const { accept, runJobs, web, library } = createSaver();
  const { itemId } = accept(link);
  function receiveAndRetry() {
    receiveCopy(library, itemId, { status: "partial", text: "The tide goes out" });
    removeJob(library.db, itemId);
    refetchItems(library, [itemId]);
  }
  web.serve({ [link]: after(receiveAndRetry, notFound) });

  await runJobs();

  expect([library.item(itemId).status, findJob(library.db, itemId)]).toEqual([
    "partial",
    undefined,
  ]);
});
