import { screen } from "@testing-library/react-native";

import { articleParagraphs, page } from "@/test/fakes/Fetcher";
import { createPhone, tap } from "@/test/helpers/app";
import { shownPage } from "@/test/helpers/reader";

const LINK = "https://news.example.com/tide-pools";

const newsPage = page({
  title: "Tide pools",
  body: `<nav><a href="/sport">Sport</a> <a href="/weather">Weather</a></nav>
    <article><h1>Tide pools</h1><p>${articleParagraphs.join("</p><p>")}</p></article>
    <footer>All rights reserved</footer>`,
});

test("a shared article is pending in Home, then has its title, and opens as clean text", async () => {
  let letSiteAnswer = () => {};
  const siteMayAnswer = new Promise<void>((resolve) => (letSiteAnswer = resolve));
  const phone = createPhone({ [LINK]: () => siteMayAnswer.then(() => newsPage) });
  await phone.launch();

  await phone.share(LINK);
  await tap("Save");
  expect(await screen.findByText("Saving…")).toBeOnTheScreen();
  expect(screen.getByText(LINK)).toBeOnTheScreen();

  letSiteAnswer();
  expect(await screen.findByText("Tide pools")).toBeOnTheScreen();

  await tap("Open Tide pools");
  const { text } = await shownPage(phone, "Article");
  for (const paragraph of articleParagraphs) expect(text).toContain(paragraph);
  expect(text).not.toMatch(/Weather|All rights reserved/);
});
