import { basename } from "node:path";

import { act, screen } from "@testing-library/react-native";
import { View } from "react-native";

import { toEmbedHtml } from "@/lib/embed";
import { players } from "@/test/fakes/expoVideo";

import { createPhone, type Phone } from "./app";
import type { TestItem } from "./library";

export const keptVideo = (title: string, more?: TestItem): TestItem => ({
  kind: "video",
  title,
  media: [{ type: "video", localPath: `items/${title}/${title}.mp4` }],
  ...more,
});

export const youTubeVideo = (title: string, more?: TestItem): TestItem => ({
  kind: "video",
  title,
  platform: "YouTube",
  sourceUrl: `https://www.youtube.com/watch?v=${title}`,
  embedHtml: toEmbedHtml(`https://www.youtube.com/embed/${title}`),
  ...more,
});

/** Starts the app with these items in Home, the first at the top. */
export async function launchWith(...items: TestItem[]): Promise<Phone> {
  const phone = createPhone();
  for (const item of items.toReversed()) phone.library.addItem(item);
  await phone.launch();
  return phone;
}

/** Under Jest every view measures as empty, so a long list would draw all of its cards. */
export function giveCardsHeight(): void {
  jest
    .mocked(View.prototype.measureLayout)
    .mockImplementation((_parent, report) => report(0, 0, 390, 100));
}

/** The names of the files that have a player. */
export const loadedFiles = () => players.alive.map(({ uri }) => basename(uri));

export const playingFiles = () =>
  players.alive.filter(({ playing }) => playing).map(({ uri }) => basename(uri));

export const playingPlayer = () => players.alive.find(({ playing }) => playing)!;

export const playUntil = (seconds: number) => act(async () => playingPlayer().playUntil(seconds));

/** Also those on pages and screens that are out of view. */
export const officialPlayers = () =>
  screen.queryAllByLabelText(/ player$/, { includeHiddenElements: true });
