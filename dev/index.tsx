import { registerRootComponent } from "expo";

import { App } from "@/app/App";

import { mountControl } from "./control";
import { previewDevice } from "./standIns/device";
import { IframeWebFrame } from "./standIns/IframeWebFrame";
import { mirrorWheelEvents } from "./wheel";

function Preview() {
  return <App device={previewDevice} WebFrame={IframeWebFrame} />;
}

registerRootComponent(Preview);
mountControl();
mirrorWheelEvents();
