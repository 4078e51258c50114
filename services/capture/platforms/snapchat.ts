import type { RemoteMedia } from "@/services/capture/capture";
import {
  asGallery,
  asVideo,
  count,
  date,
  type Field,
  imageAt,
  isHost,
  jsonScripts,
  list,
  numeric,
  profileLink,
  type Read,
  read,
  reasons,
  shape,
  shortLinkTo,
  text,
  toSeconds,
  videoAt,
  webUrl,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { type Findings, type Platform, type PlatformLink, Unavailable } from "./platform";

const SITE = "https://www.snapchat.com";
const EXPIRED = "This story has expired or is no longer public.";

const spotlightPath = /^(?:\/@[\w.-]+)?\/spotlight\/([\w-]+)/;
const storyPath = /^\/(?:@|add\/)([\w.-]+)\/(?:highlight\/)?([\w-]{20,})/;
const profilePath = /^\/(?:@|add\/)([\w.-]+)\/?$/;

const wrapped = <T>(value: Field<T>) => shape({ value });

const spotlightSchema = shape({
  story: shape({ storyId: wrapped(text) }),
  metadata: shape({
    description: text,
    engagementStats: shape({ viewCount: count, shareCount: count, commentCount: count }),
    videoMetadata: shape({
      contentUrl: webUrl,
      thumbnailUrl: webUrl,
      uploadDateMs: date,
      durationMs: numeric,
      width: numeric,
      height: numeric,
      creator: shape({ personCreator: shape({ name: text, username: text }) }),
    }),
  }),
});
const snapSchema = shape({
  snapId: wrapped(text),
  snapMediaType: numeric,
  snapUrls: shape({ mediaUrl: webUrl, mediaPreviewUrl: wrapped(webUrl) }),
  timestampInSec: wrapped(date),
});
const storySchema = shape({
  highlightId: wrapped(text),
  storyTitle: wrapped(text),
  snapList: list(snapSchema),
});
const pageSchema = shape({
  spotlightFeed: shape({ spotlightStories: list(spotlightSchema) }),
  story: storySchema,
  curatedHighlights: list(storySchema),
  userProfile: shape({
    publicProfileInfo: shape({
      title: text,
      username: text,
      bio: text,
      profilePictureUrl: webUrl,
      squareHeroImageUrl: webUrl,
    }),
    userInfo: shape({
      displayName: text,
      username: text,
      bitmoji3d: shape({ avatarImage: shape({ url: webUrl }) }),
    }),
  }),
});
const nextDataSchema = shape({ props: shape({ pageProps: pageSchema }) });

type Page = Read<typeof pageSchema>;

export const snapchat: Platform = {
  name: "Snapchat",
  match(url) {
    if (isHost(url, "t.snapchat.com")) return shortLinkTo(snapchat, "video", url);
    if (!isHost(url, "snapchat.com", "story.snapchat.com")) return null;
    if (url.pathname.startsWith("/t/")) return shortLinkTo(snapchat, "video", url);
    return matchSpotlight(url) ?? matchStory(url) ?? matchProfile(url);
  },
};

function matchSpotlight({ pathname }: URL): PlatformLink | null {
  const id = pathname.match(spotlightPath)?.[1];
  if (!id) return null;
  const canonicalUrl = `${SITE}/spotlight/${id}`;
  return { kind: "video", canonicalUrl, fetch: (http) => fetchSpotlight(http, canonicalUrl, id) };
}

function matchStory({ pathname }: URL): PlatformLink | null {
  const [, handle, id] = pathname.match(storyPath) ?? [];
  if (!handle || !id) return null;
  return {
    kind: "post",
    canonicalUrl: `${SITE}/@${handle.toLowerCase()}/${id}`,
    fetch: (http) => fetchStory(http, SITE + pathname, id),
  };
}

function matchProfile({ pathname }: URL): PlatformLink | null {
  const handle = pathname.match(profilePath)?.[1]?.toLowerCase();
  if (!handle) return null;
  const canonicalUrl = `${SITE}/@${handle}`;
  return profileLink({
    canonicalUrl,
    deepLink: `${SITE}/add/${handle}`,
    fetch: (http) => fetchProfile(http, canonicalUrl),
  });
}

async function fetchPage(http: Http, address: string, whenMissing: string): Promise<Page> {
  const response = await http.getText(address);
  if (response.status === 404) throw new Unavailable(whenMissing);
  return (
    read(nextDataSchema, jsonScripts(response.text, "__NEXT_DATA__")[0])?.props?.pageProps ?? {}
  );
}

async function fetchSpotlight(http: Http, address: string, id: string): Promise<Findings | null> {
  const feed = (await fetchPage(http, address, reasons.deleted)).spotlightFeed?.spotlightStories;
  if (!feed) return null;
  // The rest of the feed is other people's videos, which are also served when this one is gone.
  const metadata = feed.find(({ story }) => story?.storyId?.value === id)?.metadata;
  if (!metadata?.videoMetadata) throw new Unavailable(reasons.deleted);

  const { description, engagementStats: stats, videoMetadata: video } = metadata;
  return {
    text: description,
    authorName: video.creator?.personCreator?.name,
    authorHandle: video.creator?.personCreator?.username,
    postedAt: video.uploadDateMs,
    counts: { views: stats?.viewCount, reposts: stats?.shareCount, replies: stats?.commentCount },
    ...asVideo(video.contentUrl, {
      posterUrl: video.thumbnailUrl,
      width: video.width,
      height: video.height,
      durationSec: toSeconds(video.durationMs),
    }),
  };
}

/** The id is that of a whole highlight, or of one snap in the live story. */
async function fetchStory(http: Http, address: string, id: string): Promise<Findings | null> {
  const page = await fetchPage(http, address, EXPIRED);
  const highlight = page.curatedHighlights?.find(({ highlightId }) => highlightId?.value === id);
  const snaps =
    highlight?.snapList ?? page.story?.snapList?.filter(({ snapId }) => snapId?.value === id);
  const author = authorOf(page);
  if (!snaps?.length) return author && { ...author, error: EXPIRED };
  return {
    ...author,
    title: highlight?.storyTitle?.value,
    postedAt: snaps[0]?.timestampInSec?.value,
    ...asGallery(snaps, toMedia),
  };
}

function toMedia({ snapMediaType, snapUrls }: Read<typeof snapSchema>): RemoteMedia[] {
  const isPhoto = snapMediaType === 0;
  if (isPhoto) return imageAt(snapUrls?.mediaUrl);
  return videoAt(snapUrls?.mediaUrl, { posterUrl: snapUrls?.mediaPreviewUrl?.value });
}

async function fetchProfile(http: Http, address: string): Promise<Findings | null> {
  const page = await fetchPage(http, address, reasons.noProfile);
  const author = authorOf(page);
  const profile = page.userProfile?.publicProfileInfo;
  return author && { ...author, text: profile?.bio, coverUrl: profile?.squareHeroImageUrl };
}

/** An account without a public profile shows only its name and its Bitmoji. */
function authorOf({ userProfile }: Page): Findings | null {
  const { publicProfileInfo: profile, userInfo: user } = userProfile ?? {};
  if (!profile && !user) return null;
  return {
    authorName: profile?.title ?? user?.displayName,
    authorHandle: profile?.username ?? user?.username,
    avatarUrl: profile?.profilePictureUrl ?? user?.bitmoji3d?.avatarImage?.url,
  };
}
