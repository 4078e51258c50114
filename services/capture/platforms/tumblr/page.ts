import { type Findings, Unavailable } from "@/services/capture/platforms/platform";
import {
  asBrowser,
  count,
  date,
  distinctLinks,
  filesOnly,
  findDeep,
  flag,
  htmlText,
  joinParagraphs,
  jsonScripts,
  list,
  numeric,
  read,
  type Read,
  reasons,
  shape,
  text,
  webUrl,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { type Block, blockSchema, linksOfBlock, mediaOfBlock, textOfBlock } from "./blocks";

const blogSchema = shape({
  name: text,
  title: text,
  description: htmlText,
  descriptionNpf: list(blockSchema),
  avatar: list(shape({ url: webUrl })),
  theme: shape({ headerImage: webUrl }),
});

const entryFields = {
  blog: blogSchema,
  brokenBlogName: text,
  content: list(blockSchema),
  layout: list(shape({ display: list(shape({ blocks: list(numeric) })) })),
};
const entrySchema = shape(entryFields);
type Entry = Read<typeof entrySchema>;

const postSchema = shape({
  ...entryFields,
  blogName: text,
  timestamp: date,
  isNsfw: flag,
  noteCount: count,
  likeCount: count,
  reblogCount: count,
  replyCount: count,
  /** What was reblogged, oldest first. */
  trail: list(entrySchema),
});

async function fetchState(http: Http, address: string): Promise<unknown> {
  const page = await http.getText(address, asBrowser);
  if (/^\/(login_required|safe-mode)\b/.test(new URL(page.url).pathname)) {
    throw new Unavailable(reasons.needsLogin);
  }
  return jsonScripts(page.text, "___INITIAL_STATE___");
}

export async function postFromPage(
  http: Http,
  address: string,
  id: string,
): Promise<Findings | null> {
  const found = findDeep(
    await fetchState(http, address),
    (post) => post.objectType === "post" && (post.id === id || post.idString === id),
  );
  const post = read(postSchema, found);
  const trail = post?.trail ?? [];
  const blocks = post ? [...trail, post].flatMap(blocksOf) : [];
  if (!post || blocks.length === 0) return null;

  return {
    // A reblog reads as Tumblr shows it: one conversation, each part under its writer's name.
    text: joinParagraphs([...trail.map(creditedText), textOf(post)]),
    authorName: post.blog?.title,
    authorHandle: post.blogName ?? post.blog?.name,
    avatarUrl: post.blog?.avatar?.[0]?.url,
    postedAt: post.timestamp,
    contentWarning: post.isNsfw ? "Adult content" : undefined,
    counts: {
      likes: post.likeCount ?? post.noteCount,
      reposts: post.reblogCount,
      replies: post.replyCount,
    },
    media: blocks.flatMap(mediaOfBlock),
    mediaHeaders: filesOnly,
    links: distinctLinks(blocks.flatMap(linksOfBlock)),
  };
}

/** In the layout's order, and then any that it leaves out. */
function blocksOf({ content = [], layout = [] }: Entry): Block[] {
  const placed = layout.flatMap(({ display = [] }) => display).flatMap(({ blocks = [] }) => blocks);
  return [...new Set([...placed.flatMap((index) => content[index] ?? []), ...content])];
}

const textOf = (entry: Entry) => joinParagraphs(blocksOf(entry).map(textOfBlock));

function creditedText(entry: Entry): string | undefined {
  const name = entry.blog?.name ?? entry.brokenBlogName;
  return joinParagraphs([name && `${name}:`, textOf(entry)]);
}

export async function profileFromPage(
  http: Http,
  address: string,
  name: string,
): Promise<Findings | null> {
  const found = findDeep(
    await fetchState(http, address),
    (blog) => blog.name === name && "title" in blog,
  );
  const blog = read(blogSchema, found);
  if (!blog) return null;
  return {
    authorName: blog.title,
    authorHandle: name,
    avatarUrl:
      blog.avatar?.[0]?.url ?? `https://api.tumblr.com/v2/blog/${name}.tumblr.com/avatar/512`,
    coverUrl: blog.theme?.headerImage,
    text: blog.description ?? textOf({ content: blog.descriptionNpf }),
  };
}
