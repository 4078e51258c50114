/** Why a save is partial or failed, in the same words on every platform. */
export const reasons = {
  deleted: "This post was deleted or is no longer public.",
  needsLogin: "This is only shown to people who are logged in.",
  noProfile: "This profile doesn't exist or is no longer public.",
  textCut: "Only the start of the text is shown without a login.",
  noMedia: "Any photos or videos in this post couldn't be reached.",
  noVideo: "The video isn't offered as a file.",
  noQuote: "The quoted post is no longer available.",
} as const;
