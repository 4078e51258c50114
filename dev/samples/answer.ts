import { html, type SampleAnswer } from "./parts";
import { applePodcasts } from "./platforms/applePodcasts";
import { bluesky } from "./platforms/bluesky";
import { instagram } from "./platforms/instagram";
import { mastodon } from "./platforms/mastodon";
import { x } from "./platforms/x";
import { youtube } from "./platforms/youtube";
import { sites } from "./sites";

const routes = {
  ...sites,
  ...applePodcasts,
  ...bluesky,
  ...instagram,
  ...mastodon,
  ...x,
  ...youtube,
};

const notFound: SampleAnswer = { ...html("<title>Not found</title>"), status: 404 };

function asksFor(request: URL, route: URL): boolean {
  return (
    request.host === route.host &&
    request.pathname === route.pathname &&
    [...route.searchParams].every(([name, value]) => request.searchParams.get(name) === value)
  );
}

/** Null for an address that belongs to the real web. No `.example` host does. */
export async function answerSample(url: string): Promise<SampleAnswer | null> {
  const request = new URL(url);
  const [, answer] =
    Object.entries(routes).find(([route]) => asksFor(request, new URL(route))) ?? [];
  return answer ?? (request.hostname.endsWith(".example") ? notFound : null);
}
