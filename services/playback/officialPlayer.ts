/** YouTube wants a referrer that names the app, and Twitch wants that host as its `parent`. */
const HOST = "app.tuckaway";
const ORIGIN = `https://${HOST}`;

/** The page posts this when the player won't show the video. Any other message is its position. */
export const REFUSED = "refused";

/** The address that plays at once in our page. At second 0 the link's own start time stands. */
function playingUrl(playerUrl: string, startSec: number): string {
  const url = new URL(playerUrl);
  const start = Math.floor(startSec);
  const add = (params: Record<string, string>) =>
    Object.entries(params).forEach(([name, value]) => url.searchParams.set(name, value));

  switch (url.hostname) {
    case "www.youtube.com":
    case "www.youtube-nocookie.com":
      add({ autoplay: "1", playsinline: "1", enablejsapi: "1", origin: ORIGIN });
      if (start > 0) add({ start: String(start) });
      break;
    case "player.vimeo.com":
      add({ autoplay: "1", playsinline: "1", dnt: "1" });
      if (start > 0) url.hash = `t=${start}s`;
      break;
    case "player.twitch.tv":
    case "clips.twitch.tv":
      add({ autoplay: "true", parent: HOST });
      break;
    case "player.bilibili.com":
      add({ autoplay: "1" });
  }
  return url.href;
}

/** YouTube and Vimeo report errors and positions once asked. The others show their own errors. */
const relayScript = `
  const frame = document.querySelector("iframe");
  const ask = (request) => frame.contentWindow.postMessage(JSON.stringify(request), "*");
  const tell = (message) => window.ReactNativeWebView?.postMessage(String(message));
  const greeting = frame.src.includes("enablejsapi")
    ? setInterval(() => ask({ event: "listening", id: 1, channel: "widget" }), 250)
    : undefined;

  addEventListener("message", (message) => {
    if (message.source !== frame.contentWindow) return;
    clearInterval(greeting);
    const { event, info, data } =
      typeof message.data === "string" ? JSON.parse(message.data) : message.data;

    if (event === "onReady") ask({ event: "command", func: "addEventListener", args: ["onError"] });
    if (event === "onError") tell("${REFUSED}");
    if (event === "infoDelivery" && info?.currentTime) tell(info.currentTime);

    if (event === "ready") ask({ method: "addEventListener", value: "timeupdate" });
    if (event === "error" && data?.method === "ready") tell("${REFUSED}");
    if (event === "timeupdate") tell(data.seconds);
  });`;

/** Our own page around an official player. `playerUrl` must come from `playerUrlOf`. */
export function playerPage(playerUrl: string, startSec: number): { html: string; baseUrl: string } {
  // URL has already escaped any quotation mark or angle bracket.
  const source = playingUrl(playerUrl, startSec).replaceAll("&", "&amp;");
  const html = `<!doctype html>
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <style>iframe { position: fixed; inset: 0; width: 100%; height: 100%; border: 0 }</style>
    <iframe src="${source}" title="Player" referrerpolicy="strict-origin-when-cross-origin"
      allow="autoplay; encrypted-media; fullscreen"></iframe>
    <script>${relayScript}</script>`;
  return { html, baseUrl: ORIGIN };
}
