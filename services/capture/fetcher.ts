import { createHttp } from "@/services/http/createHttp";
import { failures } from "@/services/http/failures";
import type { Transport } from "@/services/seams";

import type { Fetcher } from "./capture";
import { guessLink } from "./guessLink";
import { platforms } from "./platforms";
import type { Platform } from "./platforms/platform";
import { readLink } from "./readLink";

export function createFetcher(transport: Transport, platformList: Platform[] = platforms): Fetcher {
  return {
    guess: (link) => guessLink(link, platformList),
    async fetchItem(link, signal) {
      const capture = await readLink(link, createHttp(transport, { link, signal }), platformList);
      // Handlers shrug off a failed request for extras, so a stopped save could pass for a whole one.
      if (signal?.aborted) throw failures.interrupted();
      return capture;
    },
  };
}
