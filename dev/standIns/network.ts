import { createWatched } from "@/lib/watched";
import type { Transport } from "@/services/seams";

/** Like airplane mode, the Offline switch outlasts a restart of the app. */
export const online = createWatched(sessionStorage.getItem("online") !== "false");
online.subscribe((value) => sessionStorage.setItem("online", String(value)));

export const transport: Transport = async ({ signal, headers, ...request }) => {
  if (!online.get()) throw new Error("The preview is offline.");

  const body = JSON.stringify({ ...request, headers: Object.entries(headers) });
  const response = await fetch("/relay", { method: "POST", body, signal });
  if (!response.ok) throw new Error(await response.text());
  return {
    status: Number(response.headers.get("x-site-status")),
    headers: Object.fromEntries(new URLSearchParams(response.headers.get("x-site-headers") ?? "")),
    body: response.body,
  };
};
