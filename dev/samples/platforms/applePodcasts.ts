import { hoursAgo, json, mediaUrl, type SampleRoutes } from "@/dev/samples/parts";

const episode = {
  trackId: 1,
  trackName: "A bell buoy at slack water",
  collectionName: "One Quiet Minute",
  description:
    "A mile off Skerry Point, in the lull between two tides. No talking and no music: only the swell, and a bell that has been ringing since 1931.",
  releaseDate: hoursAgo(60),
  trackTimeMillis: 65_000,
  artworkUrl600: mediaUrl("podcast.svg"),
  episodeUrl: mediaUrl("buoy.m4a"),
};

export const applePodcasts: SampleRoutes = {
  "https://itunes.apple.com/lookup?id=0": json({ results: [episode] }),
};
