import { type ReactElement, useEffect, useImperativeHandle, useRef } from "react";

import type { WebFrameProps } from "@/context/WebFrameContext";

import { files } from "./files";

function keepOnPage(page: Window, onOpenLink: (url: string) => void): void {
  page.document.addEventListener("click", (event) => {
    const link = [...page.document.links].find((each) => event.composedPath().includes(each));
    if (!link || link.href.split("#")[0] === page.location.href.split("#")[0]) return;
    event.preventDefault();
    const isWebLink = /^https?:$/.test(link.protocol) && link.origin !== location.origin;
    if (isWebLink) onOpenLink(link.href);
  });
}

export function IframeWebFrame({
  source,
  runsScripts,
  label,
  ref,
  ...handlers
}: WebFrameProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const latest = useRef(handlers);
  useEffect(() => {
    latest.current = handlers;
  });
  useImperativeHandle(ref, () => ({
    send: (message) => frame.current?.contentWindow?.postMessage(message),
  }));

  function connectPage() {
    const page = frame.current?.contentWindow;
    if (!page) return;
    const [navigation] = page.performance.getEntriesByType("navigation");
    if (navigation?.toJSON().responseStatus >= 400) return handlers.onError?.();

    const postMessage = (message: string) => latest.current.onMessage?.(message);
    Object.assign(page, { ReactNativeWebView: { postMessage } });
    keepOnPage(page, (url) => latest.current.onOpenLink(url));
    handlers.onLoad?.();
  }

  return (
    <iframe
      ref={frame}
      title={label}
      sandbox={runsScripts ? "allow-same-origin allow-scripts" : "allow-same-origin"}
      allow="autoplay *; encrypted-media *; fullscreen *"
      {...("path" in source ? { src: files.uri(source.path) } : { srcDoc: source.html })}
      onLoad={connectPage}
      style={{ flex: 1, width: "100%", minHeight: 0, border: 0 }}
    />
  );
}
