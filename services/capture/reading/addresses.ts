import { parseWebUrl } from "@/lib/links";

/** Whether the link is on exactly one of these hosts, with or without "www.". */
export function isHost(url: URL, ...hosts: string[]): boolean {
  return hosts.some((host) => url.hostname === host || url.hostname === `www.${host}`);
}

/** Whether the link is on one of these domains or on any of their subdomains. */
export function isWithin(url: URL, ...domains: string[]): boolean {
  return domains.some((domain) => url.hostname === domain || url.hostname.endsWith(`.${domain}`));
}

/** "/fern/status/20/" has the segments "fern", "status" and "20". */
export function segmentsOf(url: URL): string[] {
  return url.pathname.split("/").filter((segment) => segment !== "");
}

export function withQuery(address: string, parameters: Record<string, string>): string {
  return `${address}?${new URLSearchParams(parameters)}`;
}

/** A whole http or https address. It stays as written, because its signature may depend on that. */
export function toWebUrl(written: string | undefined): string | undefined {
  const address = written?.startsWith("//") ? `https:${written}` : written;
  return address && parseWebUrl(address) ? address : undefined;
}

/** Some platforms hand out http addresses, though their hosts serve the same over https. */
export function toHttps(address: string): string {
  return address.replace(/^http:/, "https:");
}

/** A name in a path as people write it. One with a broken escape stays as it is. */
export function unescaped(segment: string | undefined): string | undefined {
  try {
    return segment && decodeURIComponent(segment);
  } catch {
    return segment;
  }
}
