import { registerRootComponent } from "expo";
import { preventAutoHideAsync } from "expo-splash-screen";

import { App } from "@/app/App";
import { createDevice } from "@/device/createDevice";
import { ShareReceiver } from "@/device/shares/ShareReceiver";
import { WebViewFrame } from "@/device/web/WebViewFrame";
import { createMailbox } from "@/lib/mailbox";

// The splash would otherwise go at the first, empty frame. `App` hides it once the library is open.
void preventAutoHideAsync();

const shares = createMailbox<string>();
const device = createDevice(shares);

function Root() {
  return (
    <ShareReceiver onShare={shares.emit}>
      <App device={device} WebFrame={WebViewFrame} />
    </ShareReceiver>
  );
}

registerRootComponent(Root);
