/** Escapes more than expo-file-system's own join, whose `[` and `|` Android then refuses. */
export function joinUri(folderUri: string, path: string): string {
  return `${folderUri.replace(/\/$/, "")}/${path.split("/").map(encodeURIComponent).join("/")}`;
}

/** The name of a file or folder. On a cloud provider's `content:` URI it is only an id. */
export function nameInUri(uri: string): string {
  const end = decodeURIComponent(uri.split("/").findLast(Boolean) ?? "");
  if (!uri.startsWith("content:")) return end;
  // Android's own storage ends its URIs in "volume:path/to/name".
  const path = end.slice(end.indexOf(":") + 1);
  return path.split("/").findLast(Boolean) ?? end.replace(":", "");
}

export function toFilePath(fileUri: string): string {
  return decodeURIComponent(fileUri.replace(/^file:\/\//, ""));
}
