import type { IconName } from "@/components/ui/Icon";
import type { Tone } from "@/components/ui/Text";
import type { ImportProgress } from "@/db/imports";
import { pluralize } from "@/lib/format";

export const stages = {
  fetching: { icon: "download-outline", tone: "accent", title: "Importing" },
  paused: { icon: "pause", tone: "muted", title: "Paused" },
  waiting: { icon: "time-outline", tone: "warning", title: "Waiting" },
  finished: { icon: "checkmark", tone: "success", title: "Finished" },
} satisfies Record<string, { icon: IconName; tone: Tone; title: string }>;

export function stageOf({ state, links, done, unreachable }: ImportProgress): keyof typeof stages {
  if (done === links) return "finished";
  if (state === "paused") return "paused";
  return done + unreachable >= links ? "waiting" : "fetching";
}

export function countFetched({ done, links }: ImportProgress): string {
  if (done === links) return `${pluralize(links, "link")} added`;
  return `${done.toLocaleString("en")} of ${pluralize(links, "link")}`;
}
