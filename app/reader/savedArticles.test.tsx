import { screen, waitFor } from "@testing-library/react-native";

import { articlePage, articleParagraphs } from "@/test/fakes/Fetcher";
import { type Answer, html, jpeg } from "@/test/fakes/Web";
import { createPhone, tap } from "@/test/helpers/app";
import { openReader, saveArticle, shownPage } from "@/test/helpers/reader";

const LINK = "https://example.com/tides";
const PICTURE = "https://example.com/crab.jpg";
const illustrated = articlePage({ body: `<img src="${PICTURE}" alt="A crab">` });

async function phoneThatSaved(page: Answer, picture = jpeg) {
  const phone = createPhone({ [LINK]: page, [PICTURE]: picture });
  await phone.launch();
  await saveArticle(phone, LINK);
  return phone;
}

test("an article that was never opened shows its text and pictures offline after a restart", async () => {
  const phone = await phoneThatSaved(illustrated);
  await phone.setOnline(false);
  await phone.restart();

  await openReader("Tide pools");

  const { text, pictures } = await shownPage(phone, "Article");
  expect(text).toContain(articleParagraphs[0]);
  expect(pictures).toBe(1);
});

test("an Arabic page runs right to left in its card and in the Reader", async () => {
  const paragraph =
    "<p>ينحسر المد مرتين في اليوم، ويترك في كل مرة صفا من البرك الصغيرة بين الصخور.</p>";
  const phone = await phoneThatSaved(
    html(
      `<html dir="rtl"><title>برك المد</title><article>${paragraph.repeat(12)}</article></html>`,
    ),
  );
  expect(screen.getByText(/برك المد/)).toHaveStyle({ writingDirection: "rtl" });

  await openReader("برك المد");

  expect((await shownPage(phone, "Article")).html).toContain('<html dir="rtl"');
});

test("a page in GB2312 is legible in both tabs", async () => {
  const greenTea = "\xC2\xCC\xB2\xE8";
  const { body } = articlePage({
    head: "<meta charset=gb2312>",
    body: `<p>Afterwards, warm up with a pot of ${greenTea}.</p>`,
  });
  const phone = await phoneThatSaved({
    headers: { "content-type": "text/html" },
    body: Uint8Array.from(String(body), (character) => character.charCodeAt(0)),
  });

  await openReader("Tide pools");
  expect((await shownPage(phone, "Article")).text).toContain("绿茶");

  await tap("Original page");
  expect((await shownPage(phone, "Saved page")).text).toContain("绿茶");
});

test("a picture that a retry brings appears in the open article", async () => {
  const phone = await phoneThatSaved(illustrated, { status: 404 });
  await openReader("Tide pools");
  expect((await shownPage(phone, "Article")).pictures).toBe(0);

  phone.web.serve({ [PICTURE]: jpeg });
  await tap("Retry");

  await waitFor(async () => expect((await shownPage(phone, "Article")).pictures).toBe(1));
});
