import { type MediaType, mediaTypes } from "@/lib/item";
import type { OpenResponse } from "@/services/http/http";

import type { Capture } from "./capture";
import { linkCard } from "./linkCard";
import { unescaped } from "./reading/addresses";

type Head = Pick<OpenResponse, "url" | "headers">;

export const fileKinds: Record<MediaType, Capture["kind"]> = {
  image: "post",
  video: "video",
  audio: "episode",
  document: "link",
};

const extensions: Record<MediaType, RegExp> = {
  image: /\.(jpe?g|png|gif|webp|avif|heic)$/i,
  video: /\.(mp4|m4v|mov|webm)$/i,
  audio: /\.(mp3|m4a|aac|wav|flac|ogg|opus)$/i,
  document: /\.pdf$/i,
};

const contentTypes: Record<MediaType, RegExp> = {
  image: /^image\//i,
  video: /^video\/|mpegurl/i,
  audio: /^audio\//i,
  document: /^application\/(x-)?pdf/i,
};

/** What a server says when it does not know the type, which leaves only the name to go by. */
const unknownType = /^$|octet-stream|download/i;

export function mediaTypeOfName(name: string): MediaType | undefined {
  return mediaTypes.find((type) => extensions[type].test(name));
}

export function fileNameOf({ url, headers }: Head): string | undefined {
  const offered = headers["content-disposition"]?.match(/^.*filename\*?="?(?:utf-8'')?([^";]+)/i);
  return unescaped(offered?.[1] ?? new URL(url).pathname.split("/").at(-1)) || undefined;
}

export function mediaTypeOf(head: Head): MediaType | undefined {
  const contentType = head.headers["content-type"] ?? "";
  if (unknownType.test(contentType)) return mediaTypeOfName(fileNameOf(head) ?? "");
  return mediaTypes.find((type) => contentTypes[type].test(contentType));
}

/** A link straight to a picture, video, recording or PDF. */
export function captureFile(head: Head, type: MediaType): Capture {
  const isHls = /mpegurl/i.test(head.headers["content-type"] ?? "") || undefined;
  return {
    ...linkCard(head.url),
    kind: fileKinds[type],
    title: fileNameOf(head),
    media: [{ type, remoteUrl: head.url, isHls }],
  };
}
