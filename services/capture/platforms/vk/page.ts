import { findDeep, jsonAfter } from "@/services/capture/reading";
import { failures } from "@/services/http/failures";
import type { Http } from "@/services/http/http";

export const SITE = "https://vk.com";

/** The mobile site carries its data for a desktop browser. The cookie is only a screen size. */
const asDesktop = {
  headers: {
    "User-Agent":
      "Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:150.0) Gecko/20100101 Firefox/150.0",
    Cookie: "remixmdevice=1920/1080/1/!",
  },
};

export async function fetchPage(http: Http, name: string): Promise<string> {
  const page = await http.getText(`https://m.vk.com/${name}`, asDesktop);
  // VK sends a visitor who asks too often to a bot check, and stops doing so after a while.
  if (new URL(page.url).pathname === "/challenge.html") throw failures.busy(429, undefined);
  return page.text;
}

/** The page is an app, which comes with the answers to its first API calls. */
export function answerTo(method: string, html: string): unknown {
  return findDeep(jsonAfter(html, "apiPrefetchCache"), (call) => call.method === method)?.response;
}
