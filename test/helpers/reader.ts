import { posix } from "node:path";

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { parseHTML } from "linkedom";

import type { PageCommand, PageEvent } from "@/services/reader/messages";

import { type Phone, tap } from "./app";

/** Shares a link, saves it, and waits until its card is an article's. */
export async function saveArticle(phone: Phone, link: string) {
  await phone.share(link);
  await tap("Save");
  await screen.findByText(/min read/);
}

/** Taps an article's card, and waits until its page has loaded. */
export async function openReader(title: string) {
  await tap(`Open ${title}`);
  await waitFor(() => expect(lastCommand()).not.toBeNull());
}

/** What one of the Reader's two web views has loaded, read from its file. */
export async function shownPage({ files }: Phone, frame: "Article" | "Saved page") {
  const { path } = (await screen.findByLabelText(frame)).props.source;
  const html = new TextDecoder().decode(await files.read(path));
  const { document } = parseHTML(html);
  const sizes = [...document.querySelectorAll("img")].map((image) =>
    files.size(posix.join(posix.dirname(path), image.getAttribute("src") ?? "missing")),
  );
  return {
    html,
    text: document.querySelector("body")!.textContent,
    /** How many of its pictures lead to a file. */
    pictures: (await Promise.all(sizes)).filter(Boolean).length,
  };
}

/** Plays the part of the script in the Reader's page. */
export async function pageSays(event: PageEvent) {
  const frame = await screen.findByLabelText("Article");
  await act(async () => void fireEvent(frame, "message", JSON.stringify(event)));
}

export function lastCommand(): PageCommand | null {
  const { sent } = screen.getByLabelText("Article", { includeHiddenElements: true }).props;
  return JSON.parse(sent.at(-1) ?? "null");
}
