import type { CapturedLink, CapturedPost } from "@/services/capture/capture";
import type { Findings } from "@/services/capture/platforms/platform";
import {
  count,
  date,
  findDeep,
  firstFound,
  getJson,
  identifier,
  imageAt,
  linkTo,
  list,
  numeric,
  read,
  type Read,
  reasonFor,
  shape,
  text,
  webUrl,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

import { preloadsIn } from "./preloads";

const pictureFields = { imageUrl: webUrl, imageWidth: numeric, imageHeight: numeric };
const noteFields = {
  id: identifier,
  body: text,
  date,
  name: text,
  handle: text,
  photo_url: webUrl,
};

const attachmentSchema = shape({
  ...pictureFields,
  type: text,
  comment: shape({ ...noteFields, attachments: list(shape(pictureFields)) }),
  post: shape({ canonical_url: webUrl, title: text, subtitle: text, cover_image: webUrl }),
  postSelection: shape({ text }),
  linkMetadata: shape({ url: webUrl, title: text, description: text, image: webUrl }),
});

const noteSchema = shape({
  ...noteFields,
  reaction_count: count,
  restacks: count,
  children_count: count,
  attachments: list(attachmentSchema),
});
type Note = Read<typeof noteSchema>;

const answerSchema = shape({ item: shape({ comment: noteSchema }) });

export function fetchNote(http: Http, address: string, id: string): Promise<Findings | null> {
  return firstFound(
    () => fromPage(http, address, id),
    () => fromApi(http, id),
  );
}

async function fromPage(http: Http, address: string, id: string): Promise<Findings | null> {
  const page = await http.getText(address);
  const found = findDeep(
    preloadsIn(page.text),
    (note) => "body" in note && read(identifier, note.id) === id,
  );
  const note = read(noteSchema, found);
  return note ? toFindings(note) : null;
}

async function fromApi(http: Http, id: string): Promise<Findings | null> {
  const answer = await getJson(
    http,
    `https://substack.com/api/v1/reader/comment/${id}`,
    answerSchema,
  );
  const note = answer?.item?.comment;
  return note?.id === id ? toFindings(note) : null;
}

function toFindings(note: Note): Findings {
  const attachments = note.attachments ?? [];
  const quote = attachments.find((attachment) => attachment.comment?.id)?.comment;
  return {
    ...toPost(note),
    canonicalUrl: linkOf(note),
    counts: { likes: note.reaction_count, reposts: note.restacks, replies: note.children_count },
    quotedItem: quote && { ...toPost(quote), sourceUrl: linkOf(quote) },
    links: attachments.flatMap(toLink),
    error: reasonFor({ noVideo: attachments.some(({ type }) => type === "video") }),
  };
}

function linkOf({ id, handle }: Note): string {
  return `https://substack.com${handle ? `/@${handle}` : ""}/note/c-${id}`;
}

function toPost(note: Note): CapturedPost {
  return {
    text: note.body,
    authorName: note.name,
    authorHandle: note.handle,
    avatarUrl: note.photo_url,
    postedAt: note.date,
    media: note.attachments?.flatMap(({ imageUrl, imageWidth, imageHeight }) =>
      imageAt(imageUrl, { width: imageWidth, height: imageHeight }),
    ),
  };
}

function toLink({
  post,
  postSelection,
  linkMetadata: link,
}: Read<typeof attachmentSchema>): CapturedLink[] {
  if (link) {
    return linkTo(link.url, {
      title: link.title,
      description: link.description,
      imageUrl: link.image,
    });
  }
  return linkTo(post?.canonical_url, {
    title: post?.title,
    description: postSelection?.text ?? post?.subtitle,
    imageUrl: post?.cover_image,
  });
}
