import { useShareIntent } from "expo-share-intent";
import { type ReactNode, useEffect, useEffectEvent, useRef } from "react";

/** Set by the script in app.json. The URL that Safari itself gives is wrong under a `<base>` tag. */
const SAFARI_LOCATION = "tuckaway:location";

/** iOS reads a share both when its link arrives and when the app turns active. */
const ECHO_MS = 2000;

interface Props {
  onShare: (text: string) => void;
  children: ReactNode;
}

/** Belongs at the root, above every gate: Android announces a share once, to whoever listens. */
export function ShareReceiver({ onShare, children }: Props): ReactNode {
  // The default would erase a share when Face ID makes the app inactive.
  const { hasShareIntent, shareIntent, resetShareIntent } = useShareIntent({
    resetOnBackground: false,
  });
  const last = useRef<{ text: string; at: number }>(null);

  const receive = useEffectEvent((text: string) => {
    const isEcho = last.current?.text === text && Date.now() - last.current.at < ECHO_MS;
    last.current = { text, at: Date.now() };
    resetShareIntent();
    if (!isEcho) onShare(text);
  });

  useEffect(() => {
    if (hasShareIntent) receive(shareIntent.meta?.[SAFARI_LOCATION] ?? shareIntent.text ?? "");
  }, [hasShareIntent, shareIntent]);

  return children;
}
