import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { SCRATCH_FOLDER } from "@/services/storage/itemFolders";
import { createPhone, tap } from "@/test/helpers/app";
import type { TestItem } from "@/test/helpers/library";
import { lastCommand, openReader, pageSays, shownPage } from "@/test/helpers/reader";

const LINK = "https://example.com/tides";

async function launchWithArticle(item: TestItem = {}) {
  const phone = createPhone();
  const id = phone.library.addItem({ title: "Tides", sourceUrl: LINK, article: {}, ...item });
  await phone.launch();
  return { phone, stored: () => phone.library.item(id) };
}

async function reading(item?: TestItem) {
  const launched = await launchWithArticle(item);
  await openReader("Tides");
  return launched;
}

describe("the place", () => {
  test("progress follows the scroll", async () => {
    await reading();

    await pageSays({ progress: 0.4 });

    expect(screen.getByLabelText("Reading progress")).toHaveAccessibilityValue({ now: 40 });
  });

  test("an article reopens where it was left", async () => {
    await reading();
    await pageSays({ progress: 0.4 });

    await tap("Back");
    await openReader("Tides");

    expect(lastCommand()?.progress).toBe(0.4);
  });

  test("going to the background stores the place at once", async () => {
    const { phone, stored } = await reading();
    await pageSays({ progress: 0.4 });

    await phone.setPhase("background");

    expect(stored().progress).toBe(0.4);
  });

  test("only reaching the end marks the article as read", async () => {
    const { stored } = await reading();

    await pageSays({ progress: 0.9, isAtEnd: false });
    expect(stored().readAt).toBeNull();

    await pageSays({ progress: 0.97, isAtEnd: true });
    await waitFor(() => expect(stored().readAt).not.toBeNull());
  });
});

describe("the Aa menu", () => {
  test.each([
    ["Mono", "--font:var(--mono)"],
    ["Larger text", "--size:19px"],
    ["Dark", "color-scheme:dark"],
  ])("%s reaches the open page without a reload", async (choice, style) => {
    await reading();
    const { source } = screen.getByLabelText("Article").props;

    await tap("Font, size and theme");
    await tap(choice);
    await tap("Done");

    expect(lastCommand()).toEqual({ style: expect.stringContaining(style) });
    expect(screen.getByLabelText("Article")).toHaveProp("source", source);
  });

  test("a choice outlasts a restart", async () => {
    const { phone } = await reading();
    await tap("Font, size and theme");
    await tap("Sans");

    await phone.restart();
    await openReader("Tides");

    expect((await shownPage(phone, "Article")).html).toContain("--font:var(--sans)");
  });
});

test("a link in the article opens in the browser", async () => {
  const { phone } = await reading();

  fireEvent(screen.getByLabelText("Article"), "openLink", "https://example.com/crabs");

  expect(phone.handoff.openInBrowser).toHaveBeenCalledWith("https://example.com/crabs");
});

test("leaving removes the page's file", async () => {
  const { phone } = await reading();
  expect(await phone.files.list(SCRATCH_FOLDER)).toHaveLength(1);

  await tap("Back");

  await waitFor(async () => expect(await phone.files.list(SCRATCH_FOLDER)).toEqual([]));
});

test("a partial save says why, until that is dismissed", async () => {
  await reading({ status: "partial", error: "The rest is for subscribers." });
  expect(screen.getByText("Some content couldn't be saved")).toBeOnTheScreen();
  expect(screen.getByText("The rest is for subscribers.")).toBeOnTheScreen();

  await tap("Dismiss");

  expect(screen.queryByText("Some content couldn't be saved")).toBeNull();
});

test("a page that could not be written can be tried again", async () => {
  const { phone } = await launchWithArticle();
  jest.spyOn(phone.files, "write").mockRejectedValueOnce(new Error("No space left"));
  await tap("Open Tides");

  await tap("Try again");

  expect((await shownPage(phone, "Article")).text).toContain("Words to read.");
});

test("the original page is shown with scripts off", async () => {
  await reading({ article: { snapshotHtmlPath: "items/one/page.html" } });

  await tap("Original page");

  expect(screen.getByLabelText("Saved page")).toHaveProp("runsScripts", false);
});

test("without a snapshot, its tab says so and offers the live page", async () => {
  const { phone } = await reading();

  await tap("Original page");
  await tap("Open original");

  expect(screen.getByText("No copy of the page")).toBeOnTheScreen();
  expect(phone.handoff.openInBrowser).toHaveBeenCalledWith(LINK);
});
