import { legacyHookDecode } from "@exodus/bytes/encoding.js";
import { getEncoding } from "encoding-sniffer/sniffer";

/** The standard looks in the first kilobyte, but real pages declare their charset later. */
const SNIFFED_BYTES = 8 * 1024;

export function decodeText(bytes: Uint8Array, contentType = ""): string {
  const encoding = getEncoding(bytes, {
    transportLayerEncodingLabel: contentType.match(/charset=["']?([\w:.-]+)/i)?.[1],
    defaultEncoding: "UTF-8",
    // JSON may quote a page, whose charset is not its own.
    maxBytes: contentType.includes("json") ? 0 : SNIFFED_BYTES,
  });
  return legacyHookDecode(bytes, encoding);
}
