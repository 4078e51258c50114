import { reasons } from "@/services/capture/reading";
import { json, redirect } from "@/test/fakes/Web";
import { crashesOnDamage, handlerOf } from "@/test/helpers/platforms";

import { pinterest } from "./index";

const handler = handlerOf(pinterest);
const LINK = "https://www.pinterest.com/pin/123/";
const RESOURCE = "https://www.pinterest.com/resource/PinResource/get/";

const fetchPin = (data: object) =>
  handler.fetch(LINK, { [RESOURCE]: json({ resource_response: { data } }) });

const size = (folder: string, width: number) => ({
  url: `https://i.example/${folder}/crab.jpg`,
  width,
});
const pin = {
  id: "123",
  title: "",
  grid_title: "Crab cakes",
  description: " ",
  link: "https://recipes.example/crab",
  created_at: "Mon, 04 May 2026 10:20:30 +0000",
  native_creator: { full_name: "Fern", username: "fern" },
  pinner: { username: "moss" },
  repin_count: 3,
  reaction_counts: { 1: 10, 11: 2 },
  images: { "600x315": size("600x315", 600), orig: size("originals", 500) },
};
const video = {
  video_list: {
    V_HLSV4: { url: "https://v.example/all.m3u8" },
    V_720P: { url: "https://v.example/720.mp4", duration: 4500 },
  },
};
const storyPin = {
  ...pin,
  story_pin_data: {
    pages: [
      { blocks: [{ video }] },
      {
        blocks: [
          { image: { images: { originals: size("originals", 900) } } },
          { text: "Serve warm" },
        ],
      },
    ],
  },
};

test.each([
  "https://de.pinterest.com/pin/crab-cakes--123/",
  "https://www.pinterest.co.uk/pin/123/sent/?invite_code=abc",
  "https://pinterest.com.au/pin/123",
])("%s is the same pin", (link) => {
  expect(handler.match(link)?.canonicalUrl).toBe(LINK);
});

test.each(["https://www.pinterest.com/fern/recipes/", "https://pinterest.example.com/pin/123/"])(
  "%s is neither a pin nor a profile",
  (link) => {
    expect(handler.match(link)).toBeNull();
  },
);

test("a pin keeps its creator, title, upload, link, date and counts", async () => {
  expect(await fetchPin(pin)).toMatchObject({
    title: "Crab cakes",
    text: undefined,
    authorHandle: "fern",
    postedAt: Date.parse("2026-05-04T10:20:30Z"),
    counts: { likes: 12, reposts: 3 },
    media: [{ remoteUrl: "https://i.example/originals/crab.jpg" }],
    links: [{ url: pin.link }],
  });
});

test("a story keeps each page's video, picture and words", async () => {
  expect(await fetchPin(storyPin)).toMatchObject({
    text: "Serve warm",
    media: [{ remoteUrl: "https://v.example/720.mp4", durationSec: 4.5 }, { width: 900 }],
  });
});

test("a carousel keeps every slide, uncropped", async () => {
  const slot = { images: { "600x315": size("600x315", 600), "564x": size("564x", 564) } };

  const findings = await fetchPin({ ...pin, carousel_data: { carousel_slots: [slot, slot] } });

  expect(findings?.media).toMatchObject([{ width: 564 }, { width: 564 }]);
});

test.each([
  ["https://widgets.pinterest.com/v3/pidgets/pins/info/", { data: [pin] }],
  [
    "https://www.pinterest.com/oembed.json",
    { title: "Crab cakes", thumbnail_url: "https://i.example/236x/crab.jpg" },
  ],
])("%s alone gives the pin", async (address, answer) => {
  expect(await handler.fetch(LINK, { [address]: json(answer) })).toMatchObject({
    title: "Crab cakes",
    media: [{ type: "image" }],
  });
});

test("a deleted pin is unavailable", async () => {
  const routes = { [RESOURCE]: json({ resource_response: { error: { http_status: 404 } } }, 404) };

  await expect(handler.fetch(LINK, routes)).rejects.toThrow(reasons.deleted);
});

test("a short link that ends on the front page is unavailable", async () => {
  const link = "https://pin.it/aB3";

  await expect(
    handler.resolve(link, { [link]: redirect("https://www.pinterest.com/") }),
  ).rejects.toThrow(reasons.deleted);
});

test("a profile keeps its name and bio", async () => {
  const data = { username: "fern", full_name: "Fern", about: "Tides" };
  const routes = {
    "https://www.pinterest.com/resource/UserResource/get/": json({ resource_response: { data } }),
  };

  expect(await handler.fetch("https://www.pinterest.de/Fern/", routes)).toMatchObject({
    authorName: "Fern",
    text: "Tides",
  });
});

test("no damaged field makes the handler throw", async () => {
  expect(await crashesOnDamage(storyPin, fetchPin)).toEqual([]);
});
