import { type ReactElement, useImperativeHandle, useRef, useState } from "react";
import { WebView, type WebViewProps } from "react-native-webview";

import type { WebFrameProps, WebFrameSource } from "@/context/WebFrameContext";
import { files } from "@/device/files";

import { isLinkAway, mayLoad } from "./navigation";

const MAX_RESTARTS = 3;
/** Left unset, a flick on iOS stops short. */
const NORMAL_DECELERATION = 0.998;

function propsFor(source: WebFrameSource): WebViewProps {
  if ("path" in source) {
    return {
      source: { uri: files.uri(source.path) },
      allowingReadAccessToURL: files.uri(""),
      allowFileAccess: true,
    };
  }
  return { source, mediaPlaybackRequiresUserAction: false };
}

/** The web view's own `postMessage` reaches `window` on iOS, but `document` on Android. */
function messageScript(data: string): string {
  return `window.dispatchEvent(new MessageEvent("message", ${JSON.stringify({ data })})); true;`;
}

export function WebViewFrame({
  source,
  runsScripts,
  label,
  onOpenLink,
  onMessage,
  onLoad,
  onError,
  ref,
}: WebFrameProps): ReactElement {
  const webView = useRef<WebView>(null);
  const [restarts, setRestarts] = useState(0);
  const pageUrl = "path" in source ? files.uri(source.path) : source.baseUrl;

  useImperativeHandle(ref, () => ({
    send: (message) => webView.current?.injectJavaScript(messageScript(message)),
  }));

  function restart() {
    if (restarts < MAX_RESTARTS) setRestarts(restarts + 1);
    else onError?.();
  }

  function reportLink(url: string) {
    if (isLinkAway(url, pageUrl)) onOpenLink(url);
  }

  return (
    <WebView
      key={restarts}
      ref={webView}
      {...propsFor(source)}
      accessibilityLabel={label}
      javaScriptEnabled={runsScripts}
      decelerationRate={NORMAL_DECELERATION}
      allowsInlineMediaPlayback
      allowsFullscreenVideo
      // A preview would fetch the link.
      allowsLinkPreview={false}
      style={{ backgroundColor: "transparent" }}
      // An address outside this list would go to the system without our being asked.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={(request) => {
        if (mayLoad(request, pageUrl)) return true;
        if (request.isTopFrame !== false) reportLink(request.url);
        return false;
      }}
      onOpenWindow={({ nativeEvent }) => reportLink(nativeEvent.targetUrl)}
      // Android follows a link anyway if JavaScript is too busy to answer in 250 ms.
      onNavigationStateChange={({ url }) => {
        if (isLinkAway(url, pageUrl)) restart();
      }}
      onContentProcessDidTerminate={restart}
      onRenderProcessGone={restart}
      onMessage={onMessage && (({ nativeEvent }) => onMessage(nativeEvent.data))}
      onLoad={() => onLoad?.()}
      onError={() => onError?.()}
    />
  );
}
