import {
  hoursAgo,
  json,
  mediaUrl,
  PICTURE_SIZE,
  pictures,
  type SamplePicture,
  type SampleRoutes,
} from "@/dev/samples/parts";

const SITE = "https://social.example";

const names = { tomas: "Tomas Lindqvist", haru: "森野はる", amara: "Amara Okafor" };

function photo({ url, alt }: SamplePicture) {
  return { type: "image", url, description: alt, meta: { original: PICTURE_SIZE } };
}

function video(name: keyof typeof pictures, width: number, height: number) {
  return {
    type: "video",
    url: mediaUrl(`${name}.mp4`),
    preview_url: pictures[name].url,
    description: pictures[name].alt,
    meta: { original: { width, height, duration: 8 } },
  };
}

function status(acct: keyof typeof names, id: string, fields: object): SampleRoutes {
  const account = { acct, display_name: names[acct], avatar: mediaUrl(`${acct}.svg`) };
  const url = `${SITE}/@${acct}/${id}`;
  return { [`${SITE}/api/v1/statuses/${id}`]: json({ id, url, account, ...fields }) };
}

export const mastodon: SampleRoutes = {
  ...status("tomas", "1", {
    content: "<p>Minus nineteen, two in the morning, and I only got up to find my other sock.</p>",
    media_attachments: [video("aurora", 540, 960)],
    created_at: hoursAgo(14),
    favourites_count: 5230,
    reblogs_count: 1104,
    replies_count: 88,
  }),
  ...status("haru", "2", {
    content:
      "<p>週末に京都でお茶を飲んだ。朝六時の東山は人影もなく、聞こえるのは鐘の音だけ。早起きしてよかった。</p>",
    media_attachments: [photo(pictures.pagoda)],
    created_at: hoursAgo(90),
    favourites_count: 842,
    reblogs_count: 130,
  }),
  ...status("amara", "3", {
    content:
      "<p>Arriving by the morning ferry. They say each house was painted so that its owner could pick it out from the sea.</p>",
    media_attachments: [video("harbour", 854, 480)],
    created_at: hoursAgo(130),
    favourites_count: 377,
    replies_count: 21,
  }),
  ...status("amara", "4", {
    spoiler_text: "Spoilers for The Salt Orchard",
    content:
      "<p>The sister wrote the letters. All of them! It is right there in chapter two, when she knows the price of the stamp.</p>",
    created_at: hoursAgo(160),
    favourites_count: 41,
    replies_count: 19,
  }),
  ...status("tomas", "5", {
    content:
      "<p>Found my grandmother's recipe for cardamom buns. The whole method reads: “As usual, but longer.”</p>",
    media_attachments: [photo({ url: mediaUrl("missing.svg"), alt: "A handwritten recipe card" })],
    created_at: hoursAgo(200),
    favourites_count: 1290,
  }),
  ...status("haru", "6", {
    content:
      "<p>Out of the kiln today: twelve planters, no two alike. The shop opens on Friday at noon.</p>",
    media_attachments: [photo(pictures.plants)],
    created_at: hoursAgo(230),
    favourites_count: 268,
  }),
  ...status("tomas", "7", {
    content:
      "<p>The hut sleeps four, the canoe comes with it, and the key is under the flat stone.</p>",
    media_attachments: [video("lake", 540, 960)],
    created_at: hoursAgo(260),
    favourites_count: 614,
  }),
};
