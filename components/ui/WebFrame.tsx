import { createElement, type ReactNode } from "react";

import { WebFrameContext, type WebFrameProps } from "@/context/WebFrameContext";
import { useProvided } from "@/hooks/app/useProvided";

export function WebFrame(props: WebFrameProps): ReactNode {
  return createElement(useProvided(WebFrameContext), props);
}
