import {
  hoursAgo,
  json,
  mediaUrl,
  PICTURE_SIZE,
  pictures,
  type SampleRoutes,
} from "@/dev/samples/parts";

const API = "https://public.api.bsky.app/xrpc";

const author = {
  handle: "ines.example",
  displayName: "Inês Carvalho",
  avatar: mediaUrl("ines.svg"),
};

function post(key: string, fields: object): SampleRoutes {
  const uri = `at://${author.handle}/app.bsky.feed.post/${key}`;
  const thread = { post: { uri, author, ...fields } };
  return { [`${API}/app.bsky.feed.getPostThread?uri=${uri}`]: json({ thread }) };
}

export const bluesky: SampleRoutes = {
  ...post("north", {
    record: {
      text: "Nine days north by train, ferry and one borrowed canoe. Up at five every morning and I regret none of it.",
      createdAt: hoursAgo(5),
    },
    embed: {
      images: [pictures.lake, pictures.aurora, pictures.lighthouse].map(({ url, alt }) => ({
        fullsize: url,
        alt,
        aspectRatio: PICTURE_SIZE,
      })),
    },
    likeCount: 2418,
    repostCount: 312,
    replyCount: 57,
  }),
  ...post("supper", {
    record: {
      text: "Made this three times in eight days. Burn the miso. Trust him.",
      createdAt: hoursAgo(170),
    },
    embed: {
      external: {
        uri: "https://smallkitchen.example/miso-ramen",
        title: "Miso ramen for a wet Tuesday",
        description: "A broth that tastes of all day and takes twenty-five minutes.",
        thumb: mediaUrl("ramen.svg"),
      },
    },
    likeCount: 96,
    repostCount: 11,
    replyCount: 8,
  }),
  [`${API}/app.bsky.actor.getProfile?actor=${author.handle}`]: json({
    ...author,
    banner: pictures.dunes.url,
    description:
      "Illustrator. I take slow trains to cold places and draw what the window shows. Prints twice a year.",
  }),
};
