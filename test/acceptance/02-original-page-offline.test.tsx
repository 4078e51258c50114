import { articlePage, articleParagraphs } from "@/test/fakes/Fetcher";
import { jpeg } from "@/test/fakes/Web";
import { createPhone, tap } from "@/test/helpers/app";
import { openReader, saveArticle, shownPage } from "@/test/helpers/reader";

const SITE = "https://news.example.com";

test("in airplane mode, the Original page tab shows the page with its styles and picture", async () => {
  const phone = createPhone({
    [`${SITE}/tide-pools`]: articlePage({
      head: '<link rel="stylesheet" href="/site.css">',
      body: '<img src="/crab.jpg" alt="A crab">',
    }),
    [`${SITE}/site.css`]: { body: "h1{color:teal}" },
    [`${SITE}/crab.jpg`]: jpeg,
  });
  await phone.launch();
  await saveArticle(phone, `${SITE}/tide-pools`);

  await phone.setOnline(false);
  await openReader("Tide pools");
  await tap("Original page");

  const snapshot = await shownPage(phone, "Saved page");
  expect(snapshot.text).toContain(articleParagraphs[0]);
  expect(snapshot.html).toContain("h1{color:teal}");
  expect(snapshot.pictures).toBe(1);
});
