import type { PixelSize } from "@/services/seams";

/** Null when the picture fits. The manipulator enlarges small ones, and distorts if given both sides. */
export function sideToShrink(size: PixelSize, longEdge: number): Partial<PixelSize> | null {
  if (Math.max(size.width, size.height) <= longEdge) return null;
  return size.width >= size.height ? { width: longEdge } : { height: longEdge };
}
