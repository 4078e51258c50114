import { html, mediaUrl, PICTURE_SIZE, pictures, type SampleRoutes } from "@/dev/samples/parts";

const caption =
  "One tree, forty kilos of lemons, and a village that has started crossing the road when it sees me with a bag. Send recipes. 🍋";

const slides = [pictures.lemons, pictures.harbour, pictures.plants].map(({ url, alt }) => ({
  node: { display_url: url, accessibility_caption: alt, dimensions: PICTURE_SIZE },
}));

const post = {
  shortcode: "DYTuckaway_",
  owner: {
    username: "smallkitchen.example",
    full_name: "Tomas Lindqvist",
    profile_pic_url: mediaUrl("tomas.svg"),
  },
  edge_media_to_caption: { edges: [{ node: { text: caption } }] },
  edge_sidecar_to_children: { edges: slides },
  edge_liked_by: { count: 8912 },
  edge_media_to_comment: { count: 340 },
};

const context = { contextJSON: JSON.stringify({ gql_data: { shortcode_media: post } }) };

export const instagram: SampleRoutes = {
  [`https://www.instagram.com/p/${post.shortcode}/embed/captioned/`]: html(
    `<script>start(${JSON.stringify(context)})</script>`,
  ),
};
