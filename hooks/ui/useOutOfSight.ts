import { type RefObject, use, useEffect } from "react";
import { type LayoutRectangle, useWindowDimensions, type View } from "react-native";

import { HeaderHeightContext } from "@/context/ChromeContext";
import { SlideFrameContext } from "@/context/PlaybackContext";

const CHECK_EVERY_MS = 300;
/** Less than this, in points, is a sliver that nobody is watching. */
const LEAST_SHOWN = 16;

function measure(view: View): Promise<LayoutRectangle> {
  return new Promise((resolve) =>
    view.measureInWindow((x, y, width, height) => resolve({ x, y, width, height })),
  );
}

function overlaps(a: LayoutRectangle, b: LayoutRectangle): boolean {
  const across = Math.min(a.x + a.width, b.x + b.width) - Math.max(a.x, b.x);
  const down = Math.min(a.y + a.height, b.y + b.height) - Math.max(a.y, b.y);
  return Math.min(across, down) >= LEAST_SHOWN;
}

/**
 * Tells when a view has been scrolled or slid away. It measures the view, so it works alike in
 * lists, pages, strips and galleries, and scrolling costs nothing while no video plays.
 */
export function useOutOfSight(view: RefObject<View | null>, onGone: () => void): void {
  const { width, height } = useWindowDimensions();
  const headerHeight = use(HeaderHeightContext);
  const slideFrame = use(SlideFrameContext);

  useEffect(() => {
    const page = { x: 0, y: headerHeight, width, height: height - headerHeight };
    async function check() {
      if (!view.current) return;
      const box = await measure(view.current);
      const frame = slideFrame?.current ? await measure(slideFrame.current) : page;
      if (!overlaps(box, page) || !overlaps(box, frame)) onGone();
    }
    const timer = setInterval(check, CHECK_EVERY_MS);
    return () => clearInterval(timer);
  }, [view, slideFrame, width, height, headerHeight, onGone]);
}
