import {
  hoursAgo,
  json,
  mediaUrl,
  PICTURE_SIZE,
  pictures,
  type SampleRoutes,
} from "@/dev/samples/parts";

function user(name: string, handle: string, avatar: string) {
  return { name, screen_name: handle, profile_image_url_https: mediaUrl(avatar) };
}

export const x: SampleRoutes = {
  "https://cdn.syndication.twimg.com/tweet-result?id=2": json({
    id_str: "2",
    user: user("Amara Okafor", "amara_builds", "amara.svg"),
    text: "I show this to every client who asks for “a nice safe grey”. Fifty years old, and still the happiest stairwell on the coast.",
    created_at: hoursAgo(40),
    favorite_count: 12_840,
    conversation_count: 214,
    quoted_tweet: {
      id_str: "1",
      user: user("Inês Carvalho", "ines_by_train", "ines.svg"),
      text: "Got lost on the way to my room. Not complaining.",
      created_at: hoursAgo(46),
      mediaDetails: [
        {
          type: "photo",
          media_url_https: pictures.stairs.url,
          ext_alt_text: pictures.stairs.alt,
          original_info: PICTURE_SIZE,
        },
      ],
    },
  }),
};
