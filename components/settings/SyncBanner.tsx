import { format } from "date-fns/format";
import type { ComponentProps, ReactNode } from "react";

import { Banner } from "@/components/ui/Banner";
import { formatDate, pluralize } from "@/lib/format";
import { limits } from "@/lib/limits";
import type { SyncProblem } from "@/services/sync/runner";
import type { SyncStatus } from "@/services/sync/startSync";

interface Props {
  status: SyncStatus;
  waiting: number;
}

const problems: Record<SyncProblem | "signedOut", { title: string; message: string }> = {
  signedOut: {
    title: "Only on this device",
    message: "Sign in to iCloud and turn on iCloud Drive to sync.",
  },
  unreachable: {
    title: "Only on this device",
    message: "The sync folder can't be opened. Choose it again.",
  },
  refused: {
    title: "Sync didn't finish",
    message:
      "Your cloud may be full, or may have withdrawn access. Nothing is lost, and Tuckaway tries again when you next open it.",
  },
  storageFull: {
    title: "Sync didn't finish",
    message: "This device's storage is full. Free some space, then sync again.",
  },
  unreadable: {
    title: "Some changes couldn't be read",
    message: "They may come from a newer Tuckaway. Update the app on this device.",
  },
};

function describeWaiting(waiting: number): string {
  return waiting > limits.shownCount
    ? `${limits.shownCount}+ changes waiting`
    : `${pluralize(waiting, "change")} waiting`;
}

// Neither iCloud nor a sync app tells us when a file has left the device, so nothing here says
// "uploaded" or "up to date".
function describe({ status, waiting }: Props): ComponentProps<typeof Banner> {
  const { syncEnabled, place, isRunning, problem, lastSyncAt } = status;
  if (!syncEnabled) {
    const message = "Sync is off. Turn it on to see your saves on your other devices.";
    return { icon: "cloud-offline-outline", tone: "muted", title: "Only on this device", message };
  }
  if (isRunning) {
    const message = waiting > 0 ? describeWaiting(waiting) : "You can keep using Tuckaway";
    return { icon: "spinner", tone: "accent", title: "Syncing", message };
  }
  if (problem) {
    const isSignedOut = problem === "unreachable" && place?.type === "iCloud";
    const { title, message } = problems[isSignedOut ? "signedOut" : problem];
    const tail = waiting > 0 ? ` ${describeWaiting(waiting)}.` : "";
    return { icon: "warning-outline", tone: "warning", title, message: message + tail };
  }

  const toCome = { icon: "time-outline", tone: "accent" } as const;
  if (lastSyncAt === null)
    return { ...toCome, title: "Not synced yet", message: "Tap Sync now to start." };
  const when = `${formatDate(lastSyncAt)} at ${format(lastSyncAt, "p")}`;
  if (waiting > 0) {
    return { ...toCome, title: describeWaiting(waiting), message: `Last synced ${when}` };
  }
  return { icon: "checkmark-circle-outline", tone: "success", title: "Last synced", message: when };
}

export function SyncBanner(props: Props): ReactNode {
  return <Banner {...describe(props)} />;
}
