import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { View } from "react-native";

import { toEmbedHtml } from "@/lib/embed";
import { createPhone, switchToFeed, tap } from "@/test/helpers/app";
import {
  keptVideo,
  launchWith,
  loadedFiles,
  officialPlayers,
  playingFiles,
  playingPlayer,
  youTubeVideo,
} from "@/test/helpers/videos";

test("a tile says where its video plays, and how long it is", async () => {
  await launchWith(keptVideo("Surf", { durationSec: 65 }), youTubeVideo("Talk"));

  expect(screen.getByLabelText("Play Surf")).toHaveTextContent(/On device.*1:05/);
  expect(screen.getByLabelText("Play Talk")).toHaveTextContent("Plays online");
});

test("no player of either kind loads before a tap", async () => {
  await launchWith(keptVideo("Surf"), youTubeVideo("Talk"));

  expect(loadedFiles()).toEqual([]);
  expect(officialPlayers()).toHaveLength(0);
});

test("one video plays at a time", async () => {
  await launchWith(keptVideo("Surf"), keptVideo("Snow"), youTubeVideo("Talk"));

  await tap("Play Surf");
  await tap("Play Snow");
  expect(playingFiles()).toEqual(["Snow.mp4"]);

  await tap("Play Talk");
  expect(playingFiles()).toEqual([]);
  expect(officialPlayers()).toHaveLength(1);
});

test("muting one video mutes the next", async () => {
  await launchWith(keptVideo("Surf"), keptVideo("Snow"));
  await tap("Play Surf");

  await tap("Mute");
  await tap("Play Snow");

  expect(playingPlayer().muted).toBe(true);
});

describe("a playing video stops", () => {
  const measureInWindow = jest.mocked(View.prototype.measureInWindow);
  afterEach(() => measureInWindow.mockReset());

  async function startPlaying() {
    const phone = createPhone();
    const feedId = phone.library.addFeed({ name: "Private", locked: true });
    phone.library.addItem(keptVideo("Secret", { feeds: [feedId] }));
    phone.library.addItem(keptVideo("Surf"));
    await phone.launch();
    await tap("Play Surf");
    expect(playingFiles()).toEqual(["Surf.mp4"]);
    return phone;
  }

  test("when it is scrolled away", async () => {
    await startPlaying();
    measureInWindow.mockImplementation((report) => report(0, -400, 300, 200));
    await waitFor(() => expect(loadedFiles()).toEqual([]));
  });

  test("when another screen opens", async () => {
    await startPlaying();
    await tap("Library");
    expect(loadedFiles()).toEqual([]);
  });

  test("in the background, and does not start again by itself", async () => {
    const phone = await startPlaying();
    await phone.setPhase("background");
    await phone.setPhase("active");
    expect(loadedFiles()).toEqual([]);
  });

  test("at a relock, which also closes its full screen", async () => {
    const phone = await startPlaying();
    await switchToFeed("Private");
    await tap("Play Secret");
    await tap("Full screen");
    expect(playingFiles()).toEqual(["Secret.mp4"]);

    await phone.setPhase("background");
    await phone.setPhase("active");

    expect(loadedFiles()).toEqual([]);
    expect(screen.queryByText("Secret", { includeHiddenElements: true })).toBeNull();
  });
});

describe("a video that cannot play says why", () => {
  test("offline, with the original on offer", async () => {
    const phone = await launchWith(youTubeVideo("Talk"));
    await phone.setOnline(false);

    await tap("Play Talk");
    expect(screen.getByText("You're offline, and this plays online")).toBeOnTheScreen();

    await tap("Open original");
    expect(phone.handoff.openInBrowser).toHaveBeenCalledWith(
      "https://www.youtube.com/watch?v=Talk",
    );
  });

  test("when embedding is refused", async () => {
    await launchWith(youTubeVideo("Talk"));
    await tap("Play Talk");

    fireEvent(screen.getByLabelText("YouTube player"), "message", "refused");

    expect(screen.getByText("The site won't let this play here")).toBeOnTheScreen();
  });

  test("when its file is damaged", async () => {
    await launchWith(keptVideo("broken"));
    await tap("Play broken");
    expect(await screen.findByText("This file can't be played")).toBeOnTheScreen();
  });
});

test("a video with no file and no known player offers only the original", async () => {
  const embedHtml = toEmbedHtml("https://player.example/1");
  await launchWith({ kind: "video", title: "Reel", thumbnailPath: "items/a/cover.jpg", embedHtml });

  expect(screen.queryByLabelText("Play Reel")).toBeNull();
  expect(screen.getByLabelText("Open original")).toBeOnTheScreen();
});
