import type { CapturedLink, RemoteMedia } from "@/services/capture/capture";
import {
  audioAt,
  best,
  imageAt,
  joinParagraphs,
  linkTo,
  list,
  listChoices,
  numeric,
  oneOrMany,
  type Read,
  shape,
  text,
  videoAt,
  webUrl,
} from "@/services/capture/reading";

const filesSchema = oneOrMany(shape({ url: webUrl, width: numeric, height: numeric }));

/** A post is a list of blocks: text, image, video, audio, link or poll. */
export const blockSchema = shape({
  type: text,
  text,
  formatting: list(shape({ type: text, url: webUrl })),
  provider: text,
  url: webUrl,
  title: text,
  description: text,
  altText: text,
  media: filesSchema,
  poster: filesSchema,
  question: text,
  answers: list(shape({ answerText: text })),
});
export type Block = Read<typeof blockSchema>;

const widest = (files: Block["media"]) =>
  best(
    files?.filter(({ url }) => url),
    ({ width }) => width,
  );

export function textOfBlock(block: Block): string | undefined {
  const choices = listChoices(block.answers?.map(({ answerText }) => answerText));
  return block.text ?? joinParagraphs([block.question, choices]);
}

export function mediaOfBlock(block: Block): RemoteMedia[] {
  const { url, ...size } = widest(block.media) ?? {};
  const file = url ?? (block.provider === "tumblr" ? block.url : undefined);
  if (block.type === "image") return imageAt(file, { ...size, alt: block.altText });
  if (block.type === "video") {
    return videoAt(file, { ...size, posterUrl: widest(block.poster)?.url });
  }
  return block.type === "audio" ? audioAt(file, { alt: block.title }) : [];
}

/** A link block, a player from another site, or the links in a text. */
export function linksOfBlock(block: Block): CapturedLink[] {
  if (mediaOfBlock(block).length > 0) return [];
  const { url, title, description, poster, formatting = [] } = block;
  return [
    ...linkTo(url, { title, description, imageUrl: widest(poster)?.url }),
    ...formatting.filter(({ type }) => type === "link").flatMap((range) => linkTo(range.url)),
  ];
}
