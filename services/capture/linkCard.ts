import { canonicalUrl } from "@/lib/canonicalUrl";
import { siteOf } from "@/lib/links";

import type { Capture } from "./capture";
import type { Findings } from "./platforms/platform";

/** The least that any link gives. Each step of reading adds to it. */
export function linkCard(address: string): Capture {
  return {
    kind: "link",
    platform: siteOf(address),
    status: "saved",
    canonicalUrl: canonicalUrl(address),
  };
}

export function failedCard(address: string, error: string): Capture {
  return { ...linkCard(address), status: "failed", error };
}

/** Adds what was read to what was known. A finding that is undefined takes nothing away. */
export function withFindings(known: Omit<Capture, "status">, findings: Findings): Capture {
  const found = Object.entries(findings).filter(([, value]) => value !== undefined);
  return { ...known, ...Object.fromEntries(found), status: findings.error ? "partial" : "saved" };
}
