/**
 * In a browser, Gesture Handler reads a trackpad's scroll as a swipe the wrong way, so Watch would
 * page backwards. Listeners get a mirrored copy of each wheel event. The real one still scrolls.
 */
export function mirrorWheelEvents(): void {
  addEventListener(
    "wheel",
    (event) => {
      if (!event.isTrusted) return;
      event.stopPropagation();
      const { clientX, clientY, deltaY, target } = event;
      target?.dispatchEvent(
        new WheelEvent("wheel", { bubbles: true, clientX, clientY, deltaY: -deltaY }),
      );
    },
    { capture: true },
  );
}
