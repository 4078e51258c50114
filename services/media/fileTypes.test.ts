import { extensionOf } from "./fileTypes";

const bytesOf = (text: string) => Uint8Array.from(Buffer.from(text, "latin1"));

test.each([
  ["a JPEG", "image", "\xff\xd8\xff\xe0\0\x10JFIF", "jpg"],
  ["a PNG", "image", "\x89PNG\r\n\x1a\n", "png"],
  ["a GIF", "image", "GIF89a\x10\0", "gif"],
  ["a WebP", "image", "RIFF\n\0\0\0WEBPVP8 ", "webp"],
  ["an AVIF", "image", "\0\0\0\x1cftypavif\0\0\0\0avifmif1miaf", "avif"],
  ["a moving AVIF", "image", "\0\0\0\x2cftypavis\0\0\0\0avisavif", "avif"],
  ["a HEIC", "image", "\0\0\0\x1cftypheic\0\0\0\0mif1heic", "heic"],
  ["a HEIC of the general brand", "image", "\0\0\0\x18ftypmif1\0\0\0\0mif1heic", "heic"],
  ["a BMP", "image", "BM\x8a\x03\0\0\0\0\0\0", "bmp"],
  ["an icon", "image", "\0\0\x01\0\x01\0\x10\x10", "ico"],
  ["an SVG", "image", '<?xml version="1.0"?>\n<svg xmlns="">', "svg"],
  ["an MP4", "video", "\0\0\0\x20ftypisom\0\0\x02\0", "mp4"],
  ["a MOV", "video", "\0\0\0\x14ftypqt  \0\0\x02\0", "mov"],
  ["a WebM", "video", "\x1a\x45\xdf\xa3\x9f\x42\x86\x81", "webm"],
  ["an MP3 with tags", "audio", "ID3\x04\0\0", "mp3"],
  ["a bare MP3", "audio", "\xff\xfb\x40\xc0", "mp3"],
  ["a bare MP3 at 8 kHz", "audio", "\xff\xe3\x38\xc0", "mp3"],
  ["an M4A", "audio", "\0\0\0\x1cftypM4A \0\0\x02\0", "m4a"],
  ["an AAC stream", "audio", "\xff\xf1\x50\x40", "aac"],
  ["an Opus recording", "audio", `OggS\0\x02${"\0".repeat(20)}\x01\x13OpusHead`, "ogg"],
  ["a WebM recording", "audio", "\x1a\x45\xdf\xa3\x9f\x42\x86\x81", "webm"],
  ["a WAV", "audio", "RIFF.E\0\0WAVEfmt ", "wav"],
  ["a FLAC", "audio", "fLaC\0\0\0", "flac"],
  ["a PDF after a blank line", "document", "\r\n%PDF-1.7", "pdf"],
  ["a WOFF2 font", "pageAsset", "wOF2\0\x01\0\0", "woff2"],
  ["a WOFF font", "pageAsset", "wOFF\0\x01\0\0", "woff"],
  ["a TrueType font", "pageAsset", "\0\x01\0\0\0\x13\x01\0", "ttf"],
  ["an OpenType font", "pageAsset", "OTTO\0\x0c", "otf"],
])("%s is known by its first bytes", (_name, kind, start, extension) => {
  expect(extensionOf(bytesOf(start), kind)).toBe(extension);
});

test.each([
  ["a page with an icon in it", "image", "<!DOCTYPE html><body><svg></svg>Log in"],
  ["a piece of a page with an icon in it", "image", "<div><svg></svg>Log in</div>"],
  ["a still picture", "video", "\0\0\0\x1cftypavif\0\0\0\0avifmif1miaf"],
  ["an empty answer", "audio", ""],
])("%s is no %s", (_name, kind, start) => {
  expect(extensionOf(bytesOf(start), kind)).toBeUndefined();
});
