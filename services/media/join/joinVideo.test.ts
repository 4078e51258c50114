import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { BufferSource, Input, MP4 } from "mediabunny";

import { limits } from "@/lib/limits";
import type { RemoteMedia } from "@/services/capture/capture";
import { createHttp } from "@/services/http/createHttp";
import { createNodeFiles } from "@/test/fakes/Files";
import { createFakeWeb, html, redirect, type Route, unreachable } from "@/test/fakes/Web";
import { temporaryFolder } from "@/test/helpers/temporaryFolder";

import { joinVideo } from "./joinVideo";

const FIXTURES = "test/fixtures/video";
const at = (name: string) => `https://video.example.com/clip/${name}`;
const fixture = (name: string) => readFileSync(join(FIXTURES, name));
const stream = (name: string) => ({ remoteUrl: at(name), isHls: true });
const playlist = (...lines: string[]) => ({ body: ["#EXTM3U", ...lines].join("\n") });
const variant = (bitsPerSecond: number, name: string, more = 'CODECS="avc1.64000a"') =>
  `#EXT-X-STREAM-INF:BANDWIDTH=${bitsPerSecond},${more}\n${name}`;

const PICTURE = { codec: "avc", packets: 10 };
const SOUND = { codec: "aac", packets: 17 };

/** Serves the fixtures, with these routes by file name in place of or beside them. */
function setUp(routes: Record<string, Route> = {}) {
  const web = createFakeWeb();
  for (const name of readdirSync(FIXTURES)) web.serve({ [at(name)]: { body: fixture(name) } });
  for (const [name, route] of Object.entries(routes)) web.serve({ [at(name)]: route });
  const files = createNodeFiles(temporaryFolder());
  const http = createHttp(web.transport, { link: at("") });

  async function keep(video: Omit<RemoteMedia, "type">, path = "one/video.mp4") {
    await joinVideo({ http, files }, { type: "video", ...video }, path);
    return new Input({ source: new BufferSource(await files.read(path)), formats: [MP4] });
  }
  const requested = () => web.requests.map(({ url }) => url.replace(at(""), ""));
  return { keep, files, requested };
}

async function tracksOf(file: Input) {
  const tracks = (await file.getTracks()).map(async (track) => ({
    codec: await track.getCodec(),
    packets: (await track.computePacketStats()).packetCount,
  }));
  return Promise.all(tracks);
}

test("transport stream segments become one MP4", async () => {
  const file = await setUp().keep(stream("both.m3u8"));

  expect(await tracksOf(file)).toEqual([PICTURE, SOUND]);
});

test("the file starts at zero, wherever the stream's clock did", async () => {
  const file = await setUp().keep(stream("both.m3u8"));

  expect(await file.getFirstTimestamp()).toBe(0);
});

test("a master playlist's separate sound is joined, from byte ranges of fragmented MP4", async () => {
  const { keep, requested } = setUp({
    "master.m3u8": playlist(
      '#EXT-X-MEDIA:TYPE=AUDIO,GROUP-ID="sound",NAME="Tone",URI="sound.m3u8"',
      variant(9000, "picture.m3u8", 'CODECS="avc1.64000a,mp4a.40.2",AUDIO="sound"'),
    ),
  });

  expect(await tracksOf(await keep(stream("master.m3u8")))).toEqual([PICTURE, SOUND]);
  expect(requested().filter((name) => name === "picture.m4s")).toHaveLength(1);
});

test("a picture and a sound that are served apart become one MP4", async () => {
  const file = await setUp().keep({ remoteUrl: at("picture.mp4"), audioUrl: at("sound.m4a") });

  expect(await tracksOf(file)).toEqual([PICTURE, SOUND]);
});

test("a silent stream is kept", async () => {
  expect(await tracksOf(await setUp().keep(stream("picture.m3u8")))).toEqual([PICTURE]);
});

test("a redirected playlist's parts are found where it ended up", async () => {
  const { keep } = setUp({ "old/place": redirect(at("picture.m3u8")) });

  expect(await tracksOf(await keep(stream("old/place")))).toEqual([PICTURE]);
});

test("the sharpest version that fits the limit is the one downloaded", async () => {
  const { keep, requested } = setUp({
    "master.m3u8": playlist(
      variant(1000, "both.m3u8"),
      variant(9000, "picture.m3u8"),
      variant(900_000_000, "huge/picture.m3u8"),
    ),
    "huge/picture.m3u8": { body: fixture("picture.m3u8") },
  });

  await keep(stream("master.m3u8"));

  expect(requested()).toContain("picture.m4s");
  expect(requested()).not.toContain("huge/picture.m4s");
});

test("a stream far past the limit is refused before any of it is downloaded", async () => {
  const { keep, requested } = setUp({ "master.m3u8": playlist(variant(9e9, "picture.m3u8")) });

  await expect(keep(stream("master.m3u8"))).rejects.toThrow("100 MB limit");
  expect(requested()).not.toContain("picture.m4s");
});

test("parts that together pass the limit are refused", async () => {
  const { keep } = setUp({ "long.m4a": { body: new Uint8Array(limits.joinedVideoBytes) } });

  const joining = keep({ remoteUrl: at("picture.mp4"), audioUrl: at("long.m4a") });

  await expect(joining).rejects.toThrow("100 MB limit");
});

test.each<[string, Record<string, Route>, string]>([
  ["a live stream", { "both.m3u8": playlist("#EXTINF:1,", "both-0.m2ts") }, "live stream"],
  ["a refused playlist", { "both.m3u8": { status: 403 } }, "HTTP 403"],
  ["a login page for a playlist", { "both.m3u8": html("<h1>Sign in</h1>") }, "can't be kept"],
  ["a missing segment", { "both-1.m2ts": { status: 404 } }, "would not send"],
  ["a login page for a segment", { "both-1.m2ts": html("<h1>Sign in</h1>") }, "can't be kept"],
  ["a lost connection", { "both-1.m2ts": unreachable }, "couldn't be reached"],
])("%s fails with its reason and leaves no parts", async (_name, routes, reason) => {
  const { keep, files } = setUp(routes);

  await expect(keep(stream("both.m3u8"))).rejects.toThrow(reason);
  expect(await files.list("one")).not.toContain("video.mp4.parts");
});

test("only the MP4 remains afterwards", async () => {
  const { keep, files } = setUp();

  await keep(stream("both.m3u8"));

  expect(await files.list("one")).toEqual(["video.mp4"]);
});

test("a second video waits for the first", async () => {
  const { keep, requested } = setUp();

  await Promise.all([keep(stream("both.m3u8")), keep(stream("picture.m3u8"), "two/video.mp4")]);

  expect(requested().slice(0, 4)).toEqual([
    "both.m3u8",
    "both-0.m2ts",
    "both-1.m2ts",
    "picture.m3u8",
  ]);
});
