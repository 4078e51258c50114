import { fireEventAsync, screen } from "@testing-library/react-native";

import { toEmbedHtml } from "@/lib/embed";
import { tap } from "@/test/helpers/app";
import { pageSays } from "@/test/helpers/reader";
import {
  launchWith,
  officialPlayers,
  playingFiles,
  playingPlayer,
  playUntil,
} from "@/test/helpers/videos";

async function playEpisode() {
  const phone = await launchWith({
    id: "tides",
    kind: "episode",
    title: "Tides",
    media: [{ type: "audio", localPath: "items/tides/tides.mp3" }],
  });
  await tap("Open Tides");
  await tap("Play");
  return phone;
}

test("an episode resumes where it stopped, also after a restart", async () => {
  const phone = await playEpisode();
  await playUntil(10);
  await playUntil(25);

  await phone.restart();
  await tap("Open Tides");
  await tap("Play");

  expect(playingPlayer().currentTime).toBe(25);
});

test("going to the background keeps the exact place", async () => {
  const phone = await playEpisode();
  await playUntil(10);
  await playUntil(25);

  await phone.setPhase("background");

  expect(phone.library.item("tides").progress).toBe(0.25);
});

test("an episode stops at its end", async () => {
  await playEpisode();

  await playUntil(100);

  expect(playingFiles()).toEqual([]);
});

test("a finished episode is stored as played, and wound back", async () => {
  const phone = await playEpisode();

  await playUntil(100);

  expect(phone.library.item("tides")).toMatchObject({ readAt: expect.any(Number), progress: 0 });
});

test.each([
  ["Forward 30 seconds", 20, 50],
  ["Back 15 seconds", 20, 5],
  ["Back 15 seconds", 10, 0],
])('"%s" goes from second %i to %i', async (button, from, to) => {
  await playEpisode();
  await playUntil(from);

  await tap(button);

  expect(playingPlayer().currentTime).toBe(to);
});

test("a screen reader can seek", async () => {
  await playEpisode();
  await fireEventAsync(screen.getByLabelText("Position"), "accessibilityAction", {
    nativeEvent: { actionName: "increment" },
  });
  expect(playingPlayer().currentTime).toBe(10);
});

test("the speed button plays faster", async () => {
  await playEpisode();
  await tap("Speed, now 1×");
  expect(playingPlayer().playbackRate).toBe(1.25);
});

test("Spotify's player loads only after a tap", async () => {
  const embedHtml = toEmbedHtml("https://open.spotify.com/embed/episode/abc");
  await launchWith({ kind: "episode", title: "Tides", platform: "Spotify", embedHtml });
  await tap("Open Tides");
  expect(officialPlayers()).toHaveLength(0);

  await tap("Play online");

  expect(screen.getByLabelText("Spotify player")).toBeOnTheScreen();
});

describe("an episode that comes with an article", () => {
  async function openEpisode() {
    const phone = await launchWith({
      id: "tides",
      kind: "episode",
      title: "Tides",
      article: {},
      progress: 0.25,
      media: [{ type: "audio", localPath: "items/tides/tides.mp3" }],
    });
    await tap("Open Tides");
    return phone;
  }

  test("plays its recording", async () => {
    await openEpisode();

    await tap("Play");

    expect(playingFiles()).toEqual(["tides.mp3"]);
  });

  test("keeps its listening place when the article is read to the end", async () => {
    const phone = await openEpisode();
    await tap("Read the whole post");

    await pageSays({ progress: 1, isAtEnd: true });
    await tap("Back");

    expect(phone.library.item("tides")).toMatchObject({ progress: 0.25, readAt: null });
  });
});
