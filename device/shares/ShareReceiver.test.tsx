import { act, render } from "@testing-library/react-native";
import { ShareIntentModule } from "expo-share-intent";

import { ShareReceiver } from "./ShareReceiver";

jest.mock("expo-constants", () => ({ expoConfig: { scheme: "tuckaway" } }));
jest.mock("expo-linking", () => ({ useLinkingURL: () => null }));
jest.mock("expo-modules-core", () => {
  const core = jest.requireActual("expo-modules-core");
  const native = Object.assign(new core.EventEmitter(), {
    getShareIntent: jest.fn(),
    clearShareIntent: jest.fn(),
  });
  const requireOptionalNativeModule = (name: string) =>
    name === "ExpoShareIntentModule" ? native : null;
  return { ...core, requireOptionalNativeModule };
});
jest.useFakeTimers();

function receiveShares(): string[] {
  const received: string[] = [];
  render(<ShareReceiver onShare={(text) => received.push(text)}>{null}</ShareReceiver>);
  return received;
}

function share(payload: object) {
  act(() => ShareIntentModule?.emit("onChange", { value: JSON.stringify(payload) }));
}

test("shared text arrives whole, not cut to the link that the library finds", () => {
  const received = receiveShares();

  share({ text: "Read https://wiki.example/Pocket_(clothing)" });

  expect(received).toEqual(["Read https://wiki.example/Pocket_(clothing)"]);
});

test("a page shared from Safari gives its location, not its base", () => {
  const received = receiveShares();
  const meta = JSON.stringify({ "tuckaway:location": "https://news.example/story" });

  share({ weburls: [{ url: "https://cdn.example/", meta }] });

  expect(received).toEqual(["https://news.example/story"]);
});

test("a share that the system reports twice arrives once", () => {
  const received = receiveShares();

  share({ text: "one" });
  share({ text: "one" });

  expect(received).toEqual(["one"]);
});

test("the same text shared again later arrives again", () => {
  const received = receiveShares();

  share({ text: "one" });
  jest.advanceTimersByTime(5000);
  share({ text: "one" });

  expect(received).toEqual(["one", "one"]);
});

test("a received share is erased, so that it does not return with the app", () => {
  jest.clearAllMocks();
  receiveShares();

  share({ text: "one" });

  expect(ShareIntentModule?.clearShareIntent).toHaveBeenCalledWith("tuckawayShareKey");
});
