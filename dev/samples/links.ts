export type SampleFeed = "Travel" | "Cooking" | "Design" | "Gift ideas" | "Someday";

/**
 * In Home's order. Each names an `.example` host, or an id that its platform never gives out, so
 * that none hides a real link.
 */
export const sampleLinks: { label: string; url: string; feed?: SampleFeed }[] = [
  { label: "Long article", url: "https://journal.example/the-last-keeper" },
  { label: "Gallery", url: "https://bsky.app/profile/ines.example/post/north", feed: "Travel" },
  { label: "Portrait video", url: "https://social.example/@tomas/1", feed: "Travel" },
  { label: "Recipe", url: "https://smallkitchen.example/miso-ramen", feed: "Cooking" },
  { label: "Quoted post", url: "https://x.com/amara_builds/status/2", feed: "Design" },
  { label: "Podcast episode", url: "https://podcasts.apple.com/podcast/id0?i=1" },
  { label: "Carousel", url: "https://www.instagram.com/p/DYTuckaway_/", feed: "Cooking" },
  { label: "Profile", url: "https://bsky.app/profile/ines.example" },
  { label: "Official player", url: "https://www.youtube.com/watch?v=Tuckaway-01", feed: "Design" },
  { label: "Japanese post", url: "https://social.example/@haru/2", feed: "Travel" },
  { label: "Plain link", url: "https://windowsill.example/", feed: "Design" },
  { label: "Landscape video", url: "https://social.example/@amara/3", feed: "Travel" },
  { label: "Right-to-left article", url: "https://rihla.example/caravan", feed: "Travel" },
  { label: "Content warning", url: "https://social.example/@amara/4" },
  { label: "Link preview", url: "https://bsky.app/profile/ines.example/post/supper" },
  { label: "Partial save", url: "https://social.example/@tomas/5" },
  { label: "Failed save", url: "https://journal.example/a-page-that-is-gone" },
  { label: "Post for a locked feed", url: "https://social.example/@haru/6", feed: "Gift ideas" },
  { label: "Video for a hidden feed", url: "https://social.example/@tomas/7", feed: "Someday" },
];
