import { runInNewContext } from "node:vm";

import { playerPage } from "./officialPlayer";

function frameAddress(playerUrl: string, startSec = 0): URL {
  const source = playerPage(playerUrl, startSec).html.match(/ src="([^"]+)"/)![1]!;
  return new URL(source.replaceAll("&amp;", "&"));
}

/** Runs the page's script, hands it one message from its player, and gives what the app hears. */
function relayed(fromPlayer: object): string[] {
  const { html } = playerPage("https://player.vimeo.com/video/1", 0);
  const heard: string[] = [];
  const contentWindow = { postMessage() {} };
  runInNewContext(html.match(/<script>(.*)<\/script>/s)![1]!, {
    document: { querySelector: () => ({ src: "", contentWindow }) },
    window: { ReactNativeWebView: { postMessage: (message: string) => heard.push(message) } },
    clearInterval,
    addEventListener: (_name: string, listener: (event: object) => void) =>
      listener({ source: contentWindow, data: JSON.stringify(fromPlayer) }),
  });
  return heard;
}

test("YouTube's origin is the page's own", () => {
  const player = "https://www.youtube.com/embed/abc";
  expect(playerPage(player, 0).baseUrl).toBe("https://app.tuckaway");
  expect(Object.fromEntries(frameAddress(player).searchParams)).toMatchObject({
    origin: "https://app.tuckaway",
    enablejsapi: "1",
  });
});

test.each([
  "https://player.twitch.tv/?video=1&parent=meta.tag",
  "https://clips.twitch.tv/embed?clip=A",
])("the only parent of %s is the page's host", (player) => {
  expect(frameAddress(player).searchParams.getAll("parent")).toEqual(["app.tuckaway"]);
});

test("the link's start time stands until the video has played", () => {
  const player = "https://www.youtube.com/embed/abc?start=90";
  expect(frameAddress(player).searchParams.get("start")).toBe("90");
  expect(frameAddress(player, 120.7).searchParams.get("start")).toBe("120");
});

test("markup in a player's address stays in the address", () => {
  const { html } = playerPage('https://embed.nicovideo.jp/"><b>?"><b>#"><b>', 0);
  expect(html).not.toContain("<b>");
});

test.each([
  ["YouTube's refusal", { event: "onError", info: 150 }, ["refused"]],
  ["YouTube's position", { event: "infoDelivery", info: { currentTime: 12.5 } }, ["12.5"]],
  ["Vimeo's refusal", { event: "error", data: { method: "ready" } }, ["refused"]],
  ["Vimeo's position", { event: "timeupdate", data: { seconds: 3 } }, ["3"]],
  ["nothing of a blocked autoplay", { event: "error", data: { method: "play" } }, []],
])("the page passes on %s", (_what, message, heard) => {
  expect(relayed(message)).toEqual(heard);
});
