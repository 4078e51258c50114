import { hoursAgo, html, json, mediaUrl, pictures, type SampleRoutes } from "@/dev/samples/parts";

const videoId = "Tuckaway-01";
const link = `https://www.youtube.com/watch?v=${videoId}`;
const title = "Why this building is pink: a walk through colour and shade";

const player = {
  videoDetails: {
    videoId,
    title,
    author: "Amara Builds",
    shortDescription:
      "One staircase, filmed every hour from sunrise to dusk, and what it teaches about choosing paint.",
    lengthSeconds: "754",
    viewCount: "184203",
    thumbnail: { thumbnails: [{ url: pictures.stairs.url }] },
  },
  microformat: { playerMicroformatRenderer: { publishDate: hoursAgo(300), likeCount: "9120" } },
};
const page = {
  videoOwnerRenderer: { thumbnail: { thumbnails: [{ url: mediaUrl("amara.svg") }] } },
};

export const youtube: SampleRoutes = {
  [link]: html(`<script>
    var ytInitialPlayerResponse = ${JSON.stringify(player)};
    var ytInitialData = ${JSON.stringify(page)};
  </script>`),
  [`https://www.youtube.com/oembed?url=${link}`]: json({ title }),
};
