import JSZip from "jszip";

import { limits, MB } from "@/lib/limits";
import { Refusal } from "@/lib/Refusal";
import {
  anyManifestSchema,
  FORMAT_VERSION,
  type Manifest,
  MANIFEST_PATH,
  manifestSchema,
} from "@/services/export/format";
import type { Files } from "@/services/seams";
import { isZip, unpack } from "@/services/zip/streams";

import { refusals } from "./refusals";
import type { Source } from "./sources";

const MANIFEST_BYTES = 10 * MB;

export interface Part {
  name: string;
  zip: JSZip;
  manifest: Manifest;
}

async function readPart(name: string, bytes: Uint8Array): Promise<Part> {
  if (!isZip(bytes)) throw refusals.notAnExport();
  const zip = await JSZip.loadAsync(bytes);
  const entry = zip.file(MANIFEST_PATH);
  if (!entry) throw refusals.notAnExport();

  const content = await unpack(entry, { bytes: MANIFEST_BYTES, error: refusals.damaged(name) });
  const written: unknown = JSON.parse(new TextDecoder().decode(content));
  if (anyManifestSchema.validateSync(written).version > FORMAT_VERSION)
    throw refusals.newerFormat();
  return { name, zip, manifest: manifestSchema.validateSync(written, { strict: true }) };
}

/** Reads one ZIP of an export into memory, by way of `workPath`. */
export async function openPart(files: Files, source: Source, workPath: string): Promise<Part> {
  await source.copyTo(workPath);
  if (((await files.size(workPath)) ?? 0) > limits.exportPart.bytes) throw refusals.notAnExport();
  const bytes = await files.read(workPath);
  await files.remove(workPath);

  return readPart(source.name, bytes).catch((error: unknown) => {
    throw error instanceof Refusal ? error : refusals.damaged(source.name);
  });
}
