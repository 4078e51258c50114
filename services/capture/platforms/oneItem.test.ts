import { items } from "@/db/schema";
import { html, json, redirect } from "@/test/fakes/Web";
import { createSaver } from "@/test/helpers/saving";

const SHORT_LINK = "https://go.example/1";

const onX = {
  canonicalUrl: "https://x.com/Fern/status/20",
  links: ["https://twitter.com/old_name/status/20", "https://x.com/i/web/status/20"],
};
const onReddit = {
  canonicalUrl: "https://www.reddit.com/r/Tides/comments/abc12/",
  links: ["https://redd.it/abc12", "https://old.reddit.com/r/tides/comments/abc12/low_tide/"],
};

test.each([
  {
    route: "X's embed",
    ...onX,
    address: "https://cdn.syndication.twimg.com/tweet-result?id=20&lang=en&token=6dq1a2xwd93",
    answer: json({ id_str: "20", text: "Low tide", user: { screen_name: "Fern" } }),
  },
  {
    route: "X's oEmbed",
    ...onX,
    address: "https://publish.twitter.com/oembed",
    answer: json({ url: onX.canonicalUrl, author_url: "https://x.com/Fern", html: "<p>Low</p>" }),
  },
  {
    route: "Reddit's embed",
    ...onReddit,
    address: "https://embed.reddit.com/r/_/comments/abc12/",
    answer: html(
      `<div id="t3_abc12-embed-wrapper"><h1>Low tide</h1>
      <div id="canonical-url-updater" value="${onReddit.canonicalUrl}low_tide/"></div></div>`,
    ),
  },
  {
    route: "Reddit's page",
    ...onReddit,
    address: "https://www.reddit.com/comments/abc12/",
    answer: html(
      '<shreddit-post id="t3_abc12" post-title="Low" permalink="/r/Tides/comments/abc12/low/">',
    ),
  },
  {
    route: "Reddit's oEmbed",
    ...onReddit,
    address: "https://www.reddit.com/oembed",
    answer: json({ title: "Low tide", html: `<a href="${onReddit.canonicalUrl}">Low tide</a>` }),
  },
  {
    route: "Threads' tags",
    canonicalUrl: "https://www.threads.com/@fern/post/DXtide00001",
    links: ["https://www.threads.net/t/DXtide00001", "https://threads.net/@old/post/DXtide00001"],
    address: "https://www.threads.com/t/DXtide00001",
    answer: html('<meta property="og:title" content="Fern (@fern) on Threads">'),
  },
  {
    route: "Substack's API for notes",
    canonicalUrl: "https://substack.com/@fern/note/c-7",
    links: ["https://substack.com/note/c-7", "https://substack.com/@old/note/c-7"],
    address: "https://substack.com/api/v1/reader/comment/7",
    answer: json({ item: { comment: { id: 7, body: "Low tide", handle: "fern" } } }),
  },
])("through $route, every link to a post ends as one item", async (post) => {
  const [first = ""] = post.links;
  const saver = createSaver({ [post.address]: post.answer, [SHORT_LINK]: redirect(first) });

  for (const link of [SHORT_LINK, ...post.links]) await saver.save(link);

  expect(saver.library.db.select().from(items).all()).toMatchObject([
    { canonicalUrl: post.canonicalUrl },
  ]);
});
