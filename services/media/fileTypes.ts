import type { MediaType } from "@/lib/item";

export type FileKind = MediaType | "pageAsset";

/** How each type of file starts, by its extension. The first that matches counts. */
type Signatures = Record<string, RegExp>;

const pictures: Signatures = {
  jpg: /^\xff\xd8\xff/,
  png: /^\x89PNG/,
  gif: /^GIF8/,
  webp: /^RIFF[^]{4}WEBP/,
  avif: /^[^]{4}ftypavi[fs]/,
  heic: /^[^]{4}ftyp(hei[cx]|hev[cx]|mif1|msf1)/,
  bmp: /^BM[^]{4}\0\0/,
  ico: /^\0\0\x01\0/,
  svg: /^[^<]*(<[?!][^<]*)*<svg[\s>]/,
};

const fonts: Signatures = { woff2: /^wOF2/, woff: /^wOFF/, ttf: /^\0\x01\0\0/, otf: /^OTTO/ };

const mp4 = /^[^]{4}ftyp/;
const webm = /^\x1a\x45\xdf\xa3/;

const signatures: Record<FileKind, Signatures> = {
  image: pictures,
  video: { mov: /^[^]{4}(ftypqt|moov|mdat|wide|free)/, mp4, webm },
  audio: {
    aac: /^\xff[\xf0\xf1\xf8\xf9]/,
    mp3: /^(ID3|\xff[\xe2\xe3\xf2\xf3\xfa\xfb])/,
    m4a: mp4,
    ogg: /^OggS/,
    wav: /^RIFF[^]{4}WAVE/,
    flac: /^fLaC/,
    webm,
  },
  document: { pdf: /^[^<]*%PDF-/ },
  pageAsset: { ...pictures, ...fonts },
};

export const SIGNATURE_BYTES = 1024;

/** The extension that a file's first bytes call for, if it is of this kind. A login page is none. */
export function extensionOf(start: Uint8Array, kind: FileKind): string | undefined {
  const text = String.fromCharCode(...start);
  // Pictures come first, since AVIF and HEIC start as an MP4 does.
  const candidates = Object.entries({ ...pictures, ...signatures[kind] });
  const [extension] = candidates.find(([, signature]) => signature.test(text)) ?? [];
  return extension && extension in signatures[kind] ? extension : undefined;
}
