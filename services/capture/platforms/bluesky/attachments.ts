import type { RemoteMedia } from "@/services/capture/capture";
import {
  getJson,
  imageAt,
  list,
  numeric,
  optional,
  type Read,
  shape,
  text,
  videoAt,
  webUrl,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

const sizeSchema = shape({ width: numeric, height: numeric });
const photosSchema = list(shape({ fullsize: webUrl, alt: text, aspectRatio: sizeSchema }));

export const attachmentFields = {
  images: photosSchema,
  /** A gallery: five photos or more. */
  items: photosSchema,
  cid: text,
  playlist: webUrl,
  thumbnail: webUrl,
  alt: text,
  aspectRatio: sizeSchema,
  external: shape({ uri: webUrl, title: text, description: text, thumb: webUrl }),
};
export const attachmentSchema = shape(attachmentFields);

const didDocumentSchema = shape({ service: list(shape({ type: text, serviceEndpoint: webUrl })) });

export async function mediaOf(
  http: Http,
  attachment: Read<typeof attachmentSchema> | undefined,
  did: string | undefined,
): Promise<RemoteMedia[]> {
  const { images, items, cid, playlist, thumbnail, alt, aspectRatio } = attachment ?? {};
  const photos = images ?? items;
  if (photos) {
    return photos.flatMap((photo) =>
      imageAt(photo.fullsize, { alt: photo.alt, ...photo.aspectRatio }),
    );
  }
  const details = { posterUrl: thumbnail, alt, ...aspectRatio };
  const upload = did && cid && (await uploadUrl(http, did, cid));
  return upload ? videoAt(upload, details) : videoAt(playlist, { ...details, isHls: true });
}

/** A video as one file is only on its author's own server, which the DID document names. */
async function uploadUrl(http: Http, did: string, cid: string): Promise<string | undefined> {
  const host = did.match(/^did:web:(.+)/)?.[1];
  const address = host ? `https://${host}/.well-known/did.json` : `https://plc.directory/${did}`;
  const identity = await optional(getJson(http, address, didDocumentSchema));
  const server = identity?.service?.find(({ type }) => type === "AtprotoPersonalDataServer");
  if (!server?.serviceEndpoint) return undefined;
  return `${server.serviceEndpoint}/xrpc/com.atproto.sync.getBlob?did=${did}&cid=${cid}`;
}
