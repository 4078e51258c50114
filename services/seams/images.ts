export interface PixelSize {
  width: number;
  height: number;
}

/** Paths are in the app's file folder, and `to` becomes a JPEG. What cannot be decoded rejects. */
export interface Images {
  /** Scales a picture down to fit `longEdge`. A smaller one keeps its size. */
  shrink(from: string, to: string, longEdge: number): Promise<PixelSize>;
  /** Saves a video's first frame. */
  drawPoster(video: string, to: string): Promise<PixelSize>;
  /** A small still of the video at an address, as a source for expo-image. It writes no file. */
  firstFrame(uri: string): Promise<PixelSize & { uri?: string }>;
}
