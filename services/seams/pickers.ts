/** A temporary file. `Files.copyIn` keeps it. */
export interface PickedFile {
  uri: string;
  name: string;
  bytes: number | null;
}

export interface PickedMedia extends PickedFile {
  type: "image" | "video";
  width: number;
  height: number;
  durationSec: number | null;
}

/** A folder or photo album. The bookmark opens it again after a restart. */
export interface PickedPlace {
  bookmark: string;
  name: string;
}

/** System pickers. Cancelling gives null or an empty list. */
export interface Pickers {
  pickFiles(options: { multiple: boolean }): Promise<PickedFile[]>;
  pickMedia(): Promise<PickedMedia[]>;
  pickFolder(): Promise<PickedPlace | null>;
}
