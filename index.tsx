import { registerRootComponent } from "expo";

import { App } from "@/app/App";
import { createDevice } from "@/device/createDevice";
import { ShareReceiver } from "@/device/shares/ShareReceiver";
import { WebViewFrame } from "@/device/web/WebViewFrame";
import { createMailbox } from "@/lib/mailbox";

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
