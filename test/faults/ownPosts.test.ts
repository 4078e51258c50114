import { findDraft, pathsIn } from "@/db/drafts";
import { attachLink, detachMedia } from "@/services/ownPosts/attachments";
import { discardDraft } from "@/services/ownPosts/drafts";
import { previewDraftLink } from "@/services/ownPosts/linkPreviews";
import { publishDraft } from "@/services/ownPosts/publish";
import { page } from "@/test/fakes/Fetcher";
import { createFakeImages } from "@/test/fakes/Images";
import { createFakeWeb, jpeg } from "@/test/fakes/Web";
import type { TestLibrary } from "@/test/helpers/library";
import { attached, opened, pickedVideo, written } from "@/test/helpers/ownPosts";

import { atEveryStep, faults } from "./atEveryStep";

const link = "https://example.com/tides";
const cover = "https://example.com/crab.jpg";
const { transport } = createFakeWeb({
  [link]: page({ title: "May tides", meta: { "og:image": cover } }),
  [cover]: jpeg,
});

async function expectDraftToHaveItsFiles(library: TestLibrary) {
  expect(await library.storedFiles()).toEqual(pathsIn(opened(library)).sort());
}

describe.each(faults)("with %s at any step", (fault) => {
  test("a video is attached whole or not at all", () =>
    atEveryStep(fault, {
      arrange: (library) => written(library),
      act: (library, draft) => attached(library, draft, pickedVideo()),
      check: expectDraftToHaveItsFiles,
    }));

  test("a card names its picture only if it has it", () =>
    atEveryStep(fault, {
      arrange: (library) => attachLink(library, written(library), link),
      act: (library, draft) =>
        previewDraftLink(
          { library, transport, images: createFakeImages(library.files) },
          draft,
          link,
        ),
      check: expectDraftToHaveItsFiles,
    }));

  test("a draft is discarded whole or not at all", () =>
    atEveryStep(fault, {
      arrange: (library) => attached(library, written(library), pickedVideo()),
      act: (library, draft) => discardDraft(library, draft.id),
      check: expectDraftToHaveItsFiles,
    }));

  test("there is either the draft or its post, locked as it was meant to be", () =>
    atEveryStep(fault, {
      arrange: (library) =>
        attached(library, written(library, { feedIds: [library.addFeed({ locked: true })] })),
      act: publishDraft,
      check(library, { id }) {
        expect(library.homeItems("unlocked")).toEqual(findDraft(library.db, id) ? [] : [id]);
        expect(library.homeItems("locked")).toEqual([]);
      },
    }));

  test("an edit that swaps a photo leaves the post with one of the two", () =>
    atEveryStep(fault, {
      arrange: async (library) => publishDraft(library, await attached(library, written(library))),
      async act(library, id) {
        const edit = await attached(library, opened(library, id));
        publishDraft(library, detachMedia(library, edit, edit.media[0]!));
        await library.folders.tidy();
      },
      async check(library, id) {
        const sizes = library.item(id).media.map(({ localPath }) => library.files.size(localPath!));
        expect(await Promise.all(sizes)).toEqual(["pixels".length]);
      },
    }));
});
