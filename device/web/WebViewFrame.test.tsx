import { fireEvent, render, screen } from "@testing-library/react-native";

import { WebViewFrame } from "./WebViewFrame";

jest.mock("react-native-webview", () => ({ WebView: "WebView" }));
jest.mock("@/device/files", () => ({ files: { uri: (path: string) => `file:///app/${path}` } }));

const link = "https://news.example/next";
const webView = () => screen.getByLabelText("Original page");

function showSnapshot() {
  const handlers = { onOpenLink: jest.fn(), onError: jest.fn() };
  render(
    <WebViewFrame
      source={{ path: "a.html" }}
      runsScripts={false}
      label="Original page"
      {...handlers}
    />,
  );
  return handlers;
}

test("a tapped link is reported instead of loaded", () => {
  const { onOpenLink } = showSnapshot();

  const loads = webView().props.onShouldStartLoadWithRequest({ url: link, isTopFrame: true });

  expect(loads).toBe(false);
  expect(onOpenLink).toHaveBeenCalledWith(link);
});

test("a link that asks for a new window is reported too", () => {
  const { onOpenLink } = showSnapshot();

  fireEvent(webView(), "openWindow", { nativeEvent: { targetUrl: link } });

  expect(onOpenLink).toHaveBeenCalledWith(link);
});

test("a web view that left its page unasked is replaced", () => {
  showSnapshot();
  const strayed = webView();

  fireEvent(strayed, "navigationStateChange", { url: link });

  expect(webView() === strayed).toBe(false);
});

test("a page that keeps crashing ends in an error, not a loop", () => {
  const { onError } = showSnapshot();

  for (let crashes = 0; crashes < 4; crashes++) fireEvent(webView(), "renderProcessGone");

  expect(onError).toHaveBeenCalledTimes(1);
});
