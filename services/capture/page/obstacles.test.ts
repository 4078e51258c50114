import {
  articlePage,
  articleParagraphs,
  createFakeFetcher,
  fetchPage,
  forbidden,
  notFound,
  page,
  tooManyRequests,
  unauthorized,
} from "@/test/fakes/Fetcher";
import { html, redirect } from "@/test/fakes/Web";

import { challenge, consent, gone, login, outage, parked, refusal } from "./notices";

const link = "https://example.com/tides";
const prose = articleParagraphs.map((paragraph) => `<p>${paragraph}</p>`).join("");
const dated = { "og:type": "article", "article:published_time": "2023-05-04" };

/** The whole capture, so that nothing of the notice can be in it. */
const failedWith = (error: string, canonicalUrl = link) => ({
  kind: "link",
  platform: "example.com",
  status: "failed",
  canonicalUrl,
  error,
});

describe("a notice in place of the page is neither content nor a title", () => {
  test.each([
    ["a 401", unauthorized, login],
    ["a 403", forbidden, refusal],
    ["a 404", notFound, gone],
    [
      "a 404 with the site's tags",
      articlePage({ status: 404, meta: { "og:title": "All the news" } }),
      gone,
    ],
    ["a challenge", page({ title: "Just a moment..." }), challenge],
    ["a challenge sent as 403", page({ status: 403, title: "Just a moment..." }), challenge],
    [
      "a challenge under the site's name",
      page({ title: "example.com", body: "Verify you are human" }),
      challenge,
    ],
    ["a login form", page({ title: "Sign in to Shorebook · Shorebook" }), login],
    [
      "a password field under any title",
      page({ title: "Hej", body: '<input type="password">' }),
      login,
    ],
    [
      "a captcha in any language",
      page({ title: "Chwileczkę", body: '<div class="cf-turnstile"></div>' }),
      challenge,
    ],
    ["a consent form in German", page({ title: "Hallo", body: "Wir verwenden Cookies." }), consent],
    ["an age check", page({ title: "Age verification" }), refusal],
    ["a server's error sent as 200", page({ title: "502 Bad Gateway" }), outage],
    ["a soft 404", page({ title: "Oops! That page can’t be found." }), gone],
    [
      "a soft 404 that says so in a heading",
      page({ title: "Shore Notes", body: "<h1>404</h1>" }),
      gone,
    ],
    [
      "a soft 404 with suggestions",
      page({ title: "Page not found | Shore Notes", body: prose }),
      gone,
    ],
    [
      "a soft 404 that names the site's author",
      articlePage({ title: "Not found", meta: { author: "Fern" } }),
      gone,
    ],
    [
      "a long soft 404 that asks not to be indexed",
      articlePage({ title: "404", meta: { robots: "noindex" }, body: prose }),
      gone,
    ],
    ["a removal", page({ title: "Shore Notes", body: "This post has been removed." }), gone],
    ["a domain for sale", page({ title: "example.com is for sale!" }), parked],
    [
      "a parked domain with tags",
      page({ meta: { "og:title": "Tide resources" }, body: "This domain may be for sale." }),
      parked,
    ],
    [
      "a long consent form",
      page({
        title: "Shore Notes",
        body: `<p>We and our 812 partners use cookies to measure what you read.</p>${prose}`,
      }),
      consent,
    ],
  ])("%s", async (_name, answer, notice) => {
    expect(await fetchPage(answer)).toEqual(failedWith(notice.reason));
  });

  test.each([
    ["https://consent.example.com/collect?session=1", consent],
    ["https://example.com/accounts/login/", login],
    ["https://example.com/", gone],
  ])("a redirect to %s", async (target, notice) => {
    const fetcher = createFakeFetcher({ [link]: redirect(target), [target]: articlePage() });

    expect(await fetcher.fetchItem(link)).toEqual(failedWith(notice.reason));
  });

  test("an empty page", async () => {
    expect(await fetchPage(html(""))).toEqual(
      failedWith("The page has nothing that could be saved."),
    );
  });

  test("a 429, which stays worth another try", async () => {
    await expect(fetchPage(tooManyRequests)).rejects.toMatchObject({
      isTemporary: true,
      message: expect.not.stringContaining("Slow down"),
    });
  });
});

test("two links that lead to one consent page stay two", async () => {
  const [a, b] = ["https://example.com/a", "https://example.com/b"];
  const fetcher = createFakeFetcher({
    [a]: redirect("/gate"),
    [b]: redirect("/gate"),
    "https://example.com/gate": page({ title: "Before you continue", body: prose }),
  });

  expect(await fetcher.fetchItem(a)).toEqual(failedWith(consent.reason, a));
  expect(await fetcher.fetchItem(b)).toEqual(failedWith(consent.reason, b));
});

test.each([200, 403])("a %i wall that carries the page's own tags is partial", async (status) => {
  const meta = { "og:type": "article", "og:title": "Tide pools", "og:description": "A guide." };
  const capture = await fetchPage(page({ status, meta, body: "Log in to continue." }));

  expect(capture).toMatchObject({
    status: "partial",
    title: "Tide pools",
    text: "A guide.",
    error: login.reason,
  });
});

test("an app's empty shell is not called saved", async () => {
  const shell = page({ title: "React App", body: '<div></div><script src="/app.js"></script>' });

  expect((await fetchPage(shell)).status).toBe("partial");
});

describe("a real page is saved", () => {
  const aboutWalls =
    "<p>They say: verify you are human. We use cookies. This domain is for sale.</p>";

  test.each([
    [
      "though it talks about walls",
      articlePage({ title: "Why “Page not found” is rude", body: aboutWalls }),
    ],
    [
      "though it is titled like one, if it is dated",
      articlePage({ title: "Access denied", meta: dated }),
    ],
    [
      "though it is titled like one, if it shows a date",
      articlePage({ title: "Sign in with Apple", body: "<time>4 May</time>" }),
    ],
    [
      "though it is brief and its header has a login form",
      page({ title: "Tide map", body: '<header><input type="password"></header>Low at six' }),
    ],
    [
      "though it is titled like one, if it is long",
      articlePage({ title: "Just a moment", body: prose }),
    ],
    [
      "though it is brief and quotes one",
      page({ title: "Robots", meta: dated, body: `<p>${articleParagraphs[0]}</p>${aboutWalls}` }),
    ],
    [
      "though it shows only a cookie banner",
      page({ meta: { "og:title": "Tide map" }, body: "We use cookies." }),
    ],
    [
      "though it is a video named like one",
      page({ meta: { "og:type": "video", "og:title": "Please Wait", "og:video": "/a.mp4" } }),
    ],
  ])("%s", async (_name, answer) => {
    expect((await fetchPage(answer)).status).toBe("saved");
  });
});
