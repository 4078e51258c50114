import { parseWebUrl } from "@/lib/links";

/** This device, local networks, and the ranges that never reach the internet, as [start, bits]. */
const privateRanges: [string, number][] = [
  ["0.0.0.0", 8],
  ["10.0.0.0", 8],
  ["100.64.0.0", 10],
  ["127.0.0.0", 8],
  ["169.254.0.0", 16],
  ["172.16.0.0", 12],
  ["192.0.0.0", 24],
  ["192.168.0.0", 16],
  ["198.18.0.0", 15],
  ["224.0.0.0", 3],
];

const localName = /(^[^.]*|\.(localhost|local|localdomain|internal|lan|home|corp|home\.arpa))$/;

const toNumber = (ipv4: string) => ipv4.split(".").reduce((sum, part) => sum * 256 + +part, 0);

function isPrivateIpv4(address: string): boolean {
  return privateRanges.some(
    ([start, bits]) => toNumber(address) >>> (32 - bits) === toNumber(start) >>> (32 - bits),
  );
}

/**
 * The phone's URL parser leaves full-width digits and invisible characters in a host, but the
 * system that connects does not. Parsing again turns every spelling of an address into one.
 */
function plainHost(url: URL): string {
  const folded = url.hostname.normalize("NFKC").replace(/[\p{Cf}\p{Mn}]/gu, "");
  return parseWebUrl(`http://${folded}`)?.hostname.replace(/(?<!\.)\.+$/, "") ?? "";
}

/** Judged by the address as written: the phone does not tell us what a name resolves to. */
export function isPrivateAddress(url: URL): boolean {
  const host = plainHost(url);
  // Public IPv6 addresses all lie in 2000::/3.
  if (host.startsWith("[")) return !/^\[[23][\da-f]{3}:/.test(host);
  if (/^[\d.]+$/.test(host)) return isPrivateIpv4(host);
  return localName.test(host);
}
