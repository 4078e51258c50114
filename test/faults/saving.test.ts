import { deleteItem, purgeItems } from "@/services/library/items";
import { articlePage } from "@/test/fakes/Fetcher";
import { fakePost } from "@/test/fakes/posts";
import { jpeg, redirect } from "@/test/fakes/Web";
import { createSaver } from "@/test/helpers/saving";

import { atEveryStep, faults } from "./atEveryStep";

const link = "https://example.com/tides";
const post = fakePost({ media: ["image", "video"] });
const routes = {
  ...post.routes,
  [link]: articlePage({ body: '<img src="/crab.jpg">' }),
  "https://example.com/crab.jpg": jpeg,
  "https://short.example/t": redirect(link),
};

describe.each(faults)("with %s at any step", (fault) => {
  test("an accepted link is saved whole after the restart", () =>
    atEveryStep(fault, {
      arrange: (library) => createSaver(routes, library).accept(post.link),
      act: (library) => createSaver(routes, library).runJobs(),
      async check(library, { itemId }) {
        await createSaver(routes, library).runJobs();
        expect(library.item(itemId)).toMatchObject({ status: "saved", text: "Low tide" });
      },
    }));

  test("a re-fetch leaves the article whole", () =>
    atEveryStep(fault, {
      arrange: (library) => createSaver(routes, library).save(link),
      act: (library, item) => createSaver(routes, library).refetch(item),
      check(library, { id, wordCount, bytes }) {
        expect(library.item(id)).toMatchObject({ status: "saved", wordCount, bytes });
      },
    }));

  test("a merge still ends as one item in both feeds", () =>
    atEveryStep(fault, {
      async arrange(library) {
        const saver = createSaver(routes, library);
        const feeds = [library.addFeed(), library.addFeed()];
        await saver.save(link, { feedIds: feeds.slice(0, 1) });
        saver.accept("https://short.example/t", { feedIds: feeds.slice(1) });
        return feeds;
      },
      act: (library) => createSaver(routes, library).runJobs(),
      async check(library, feeds) {
        await createSaver(routes, library).runJobs();
        const [id] = library.homeItems();
        expect(feeds.map((feed) => library.feedItems(feed))).toEqual([[id], [id]]);
      },
    }));

  test("deleting one item for good leaves the others whole", () =>
    atEveryStep(fault, {
      async arrange(library) {
        const saver = createSaver(routes, library);
        return { kept: await saver.save(link), unwanted: await saver.save(post.link) };
      },
      async act(library, { unwanted }) {
        deleteItem(library, unwanted.id);
        await purgeItems(library, [unwanted.id]);
      },
      check: (library, { kept }) => expect(library.item(kept.id)).toEqual(kept),
    }));
});
