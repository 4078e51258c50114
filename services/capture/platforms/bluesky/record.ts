import type { CapturedLink } from "@/services/capture/capture";
import {
  date,
  exactText,
  list,
  numeric,
  type Read,
  shape,
  showsAddress,
  webUrl,
} from "@/services/capture/reading";

export const recordSchema = shape({
  text: exactText,
  createdAt: date,
  facets: list(
    shape({
      index: shape({ byteStart: numeric, byteEnd: numeric }),
      features: list(shape({ uri: webUrl })),
    }),
  ),
});
type PostRecord = Read<typeof recordSchema>;

/** The text's links, in order. A facet marks one by UTF-8 bytes, not by characters. */
function linksIn({ text = "", facets = [] }: PostRecord) {
  const bytes = new TextEncoder().encode(text);
  const offsetOf = (byte = 0) => new TextDecoder().decode(bytes.slice(0, byte)).length;
  return facets
    .flatMap(({ index, features }) => {
      const url = features?.find((feature) => feature.uri)?.uri;
      const [start, end] = [offsetOf(index?.byteStart), offsetOf(index?.byteEnd)];
      return url ? [{ url, start, end, label: text.slice(start, end) }] : [];
    })
    .sort((a, b) => a.start - b.start);
}

export function textWithWholeLinks(record: PostRecord = {}): string | undefined {
  let text = record.text ?? "";
  const addresses = linksIn(record).filter(({ label, url }) => showsAddress(label, url));
  // From the last, so that the offsets of the others stay true.
  for (const { url, start, end } of addresses.reverse()) {
    text = text.slice(0, start) + url + text.slice(end);
  }
  return text.trim() || undefined;
}

/** Links behind ordinary words, which plain text has no way to hold. */
export function labelledLinks(record: PostRecord = {}): CapturedLink[] {
  return linksIn(record)
    .filter(({ label, url }) => !showsAddress(label, url))
    .map(({ url, label }) => ({ url, title: label || undefined }));
}
