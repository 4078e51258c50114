export interface PixelSize {
  width: number;
  height: number;
}

/** Both calls take paths in the app's file folder, write a JPEG, and reject what they cannot decode. */
export interface Images {
  /** Scales a picture down to fit `longEdge`. A smaller one keeps its size. */
  shrink(from: string, to: string, longEdge: number): Promise<PixelSize>;
  /** Saves a video's first frame. */
  drawPoster(video: string, to: string): Promise<PixelSize>;
}
