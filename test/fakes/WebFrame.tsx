import { useEffect, useEffectEvent, useImperativeHandle, useState } from "react";
import { View } from "react-native";

import type { WebFrameProps } from "@/context/WebFrameContext";

/**
 * Draws nothing. A test finds it by its label, reads its `source` and `sent` props, and fires
 * its `message`, `openLink` and `error` events.
 */
export function FakeWebFrame({ ref, label, ...props }: WebFrameProps) {
  const [sent, setSent] = useState<string[]>([]);
  useImperativeHandle(
    ref,
    () => ({ send: (message) => setSent((earlier) => [...earlier, message]) }),
    [],
  );

  const loaded = useEffectEvent(() => props.onLoad?.());
  const page = JSON.stringify(props.source);
  useEffect(() => loaded(), [page]);

  return <View accessible aria-label={label} {...{ ...props, sent }} />;
}
