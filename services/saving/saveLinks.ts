import type { Services } from "@/services/services";

import { type Accepted, acceptLink, type SaveRequest } from "./acceptLink";

export type SaveChoices = Omit<SaveRequest, "url">;

export async function saveLinks(
  { device, library, lock }: Pick<Services, "device" | "library" | "lock">,
  urls: string[],
  choices: SaveChoices,
): Promise<Accepted[]> {
  // Loaded on demand, since the platforms bring the parsers with them.
  const { createFetcher } = await import("@/services/capture/fetcher");
  const fetcher = createFetcher(device.transport);
  return urls.map((url) =>
    acceptLink(library, lock.access.get(), { ...fetcher.guess(url), ...choices, url }),
  );
}
