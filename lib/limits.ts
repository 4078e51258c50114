export const MB = 1024 * 1024;

export const limits = {
  urlLength: 2048,
  /** More than this in one share is an import, which has its own screen. */
  sharedLinks: 50,
  feedNameLength: 40,
  pageBytes: 10 * MB,
  /** A page's markup once its scripts and styles are set aside. */
  pageMarkupLength: 3 * MB,
  imageBytes: 30 * MB,
  /** Also applies to audio and PDFs. */
  videoBytes: 1024 * MB,
  joinedVideoBytes: 100 * MB,
  mediaPerItem: 500,
  /** The long edge, in pixels, of the picture that "Text and thumbnail" keeps. */
  thumbnailEdge: 640,
  snapshotAssets: 200,
  importFileBytes: 50 * MB,
  /** The text inside an imported ZIP. */
  importUnpackedBytes: 100 * MB,
  importLinks: 5000,
  /** One ZIP of an export. jszip holds its input in memory and writes no Zip64. */
  exportPart: { bytes: 100 * MB, files: 10_000 },
  /** How long an item waits in Recently deleted. */
  deletedDays: 30,
  /** A list with more items shows "999+". */
  shownCount: 999,
} as const;
