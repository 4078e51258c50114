import type { DiskResults } from "@/dev/server/disk";

/** Each browser profile has a folder of its own on the preview's server. */
const profile = localStorage.getItem("profile") ?? crypto.randomUUID();
localStorage.setItem("profile", profile);

export function diskUrl(path: string): string {
  return `${location.origin}/disk/${profile}/${path.split("/").map(encodeURIComponent).join("/")}`;
}

/** Has the server act on the file or folder at an address from `diskUrl`. */
export async function askDisk<Action extends keyof DiskResults>(
  action: Action,
  url: string,
  { argument = "", body }: { argument?: string; body?: Blob } = {},
): Promise<DiskResults[Action]> {
  const query = new URLSearchParams({ action, argument });
  const response = await fetch(`${url}?${query}`, { method: "POST", body });
  if (!response.ok) throw new Error(await response.text());
  return response.json();
}

export async function readBlob(url: string, headers?: HeadersInit): Promise<Blob> {
  const response = await fetch(url, { headers, cache: "no-store" });
  const isPastTheEnd = response.status === 416;
  if (isPastTheEnd) return new Blob();
  if (!response.ok) throw new Error(`There is no file at ${url}.`);
  return response.blob();
}

export async function copy(fromUrl: string, toUrl: string): Promise<void> {
  await askDisk("write", toUrl, { body: await readBlob(fromUrl) });
}
