import { nextDueJob } from "@/db/jobs";
import type { ShownItem } from "@/db/shownItems";
import { currentIdOf } from "@/db/sync/tombstones";
import type { Access } from "@/db/visibility";
import { type Accepted, acceptLink } from "@/services/saving/acceptLink";
import { fetchAndStore } from "@/services/saving/fetchAndStore";
import type { Notice } from "@/services/saving/notices";
import { refetchItems } from "@/services/saving/refetch";
import type { SaveChoices } from "@/services/saving/saveLinks";
import { createFakeFetcher } from "@/test/fakes/Fetcher";
import { createFakeImages } from "@/test/fakes/Images";
import type { Route } from "@/test/fakes/Web";

import { createTestLibrary } from "./library";

type Choices = Partial<SaveChoices> & { access?: Access };

/** Real saving from canned sites, with the jobs run in turn and no timers. */
export function createSaver(routes: Record<string, Route> = {}, library = createTestLibrary()) {
  const web = createFakeFetcher(routes);
  const notices: Notice[] = [];
  const parts = {
    library,
    transport: web.transport,
    images: createFakeImages(library.files),
    notify: (notice: Notice) => notices.push(notice),
  };

  function accept(url: string, { access = "locked", ...choices }: Choices = {}): Accepted {
    return acceptLink(library, access, {
      ...web.guess(url),
      url,
      feedIds: [],
      mediaMode: "full",
      ...choices,
    });
  }

  async function runJobs(): Promise<void> {
    const job = nextDueJob(library.db, library.now());
    if (!job) return;
    await fetchAndStore(parts, job, new AbortController().signal);
    await runJobs();
  }

  async function whenFetched(id: string): Promise<ShownItem> {
    await runJobs();
    return library.item(currentIdOf(library.db, id));
  }

  return {
    library,
    web,
    notices,
    accept,
    runJobs,
    save: (url: string, choices?: Choices) => whenFetched(accept(url, choices).itemId),
    refetch({ id }: { id: string }) {
      refetchItems(library, [id]);
      return whenFetched(id);
    },
  };
}
