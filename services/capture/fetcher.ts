import { createHttp } from "@/services/http/createHttp";
import type { Transport } from "@/services/seams";

import type { Fetcher } from "./capture";
import { guessLink } from "./guessLink";
import { platforms } from "./platforms";
import type { Platform } from "./platforms/platform";

export function createFetcher(transport: Transport, platformList: Platform[] = platforms): Fetcher {
  return {
    guess: (link) => guessLink(link, platformList),
    async fetchItem(link, signal) {
      // The parsers are loaded by the first save, not at start-up.
      const { readLink } = await import("./readLink");
      return readLink(link, createHttp(transport, { link, signal }), platformList);
    },
  };
}
