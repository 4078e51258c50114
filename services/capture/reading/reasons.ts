/** Why a save is partial or failed, in the same words on every platform. */
export const reasons = {
  deleted: "This post was deleted or is no longer public.",
  needsLogin: "This is only shown to people who are logged in.",
  noProfile: "This profile doesn't exist or is no longer public.",
  onlyHandle: "The profile's details aren't shown without a login.",
  textCut: "Only the start of the text is shown without a login.",
  noMedia: "Any photos or videos in this post couldn't be reached.",
  someMedia: "Some of the photos or videos aren't offered without a login.",
  noVideo: "The video isn't offered as a file.",
  noAudio: "The audio isn't offered as a file.",
  noQuote: "The quoted post is no longer available.",
  onlyPreview: "Only this post's preview could be had, so parts of it may be missing.",
  videoGone: "This video was deleted or is no longer public.",
  noDetails: "The video's title and cover couldn't be had, but it may still play.",
  notEmbeddable: "Its owner doesn't let this video play in other apps.",
} as const;

/** Of the reasons that apply, the one listed first above: `reasonFor({ noVideo: hasPlayer && !file })`. */
export function reasonFor(
  losses: Partial<Record<keyof typeof reasons, boolean>>,
): string | undefined {
  const applies = new Map(Object.entries(losses));
  return Object.entries(reasons).find(([name]) => applies.get(name))?.[1];
}
