import type { CapturedLink, RemoteMedia } from "@/services/capture/capture";

type Details = Omit<RemoteMedia, "type" | "remoteUrl">;

// Each gives a list of one, or of none without an address, ready for `flatMap` and for spreading.

export function imageAt(remoteUrl: string | undefined, details?: Details): RemoteMedia[] {
  return remoteUrl ? [{ type: "image", remoteUrl, ...details }] : [];
}

export function videoAt(remoteUrl: string | undefined, details?: Details): RemoteMedia[] {
  return remoteUrl ? [{ type: "video", remoteUrl, ...details }] : [];
}

export function audioAt(remoteUrl: string | undefined, details?: Details): RemoteMedia[] {
  return remoteUrl ? [{ type: "audio", remoteUrl, ...details }] : [];
}

export function linkTo(
  url: string | undefined,
  preview?: Omit<CapturedLink, "url">,
): CapturedLink[] {
  return url ? [{ url, ...preview }] : [];
}
