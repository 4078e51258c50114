import type { CapturedPost } from "@/services/capture/capture";
import type { Findings } from "@/services/capture/platforms/platform";
import { shortcodeDate } from "@/services/capture/platforms/shortcodeDate";
import {
  asApp,
  mediaOfElement,
  parseCount,
  parseMarkup,
  proseAt,
  selectAll,
  textAt,
  urlAt,
} from "@/services/capture/reading";
import type { Http } from "@/services/http/http";

export async function fromEmbed(
  http: Http,
  address: string,
  code: string,
): Promise<Findings | null> {
  const response = await http.getText(`${address}/embed`, asApp);
  if (!response.text.includes(code)) return null;
  // A reply comes after the post that it answers, and a quote sits inside the post that quotes it.
  const post = selectAll(parseMarkup(response.text), ".OuterContainer").findLast(
    (container) => !container.parentElement?.closest(".OuterContainer"),
  );
  const quote = post?.querySelector(".OuterContainer");
  quote?.remove();
  if (!post?.querySelector(".HeaderLink")) return null;

  const [likes, replies, reposts] = selectAll(post, ".ActionBarIcon").map((action) =>
    parseCount(textAt(action, ".ActionBarCount")),
  );
  return {
    ...toPost(post),
    postedAt: shortcodeDate(code),
    counts: { likes, replies, reposts },
    quotedItem: quote ? toPost(quote) : undefined,
  };
}

function toPost(post: Element): CapturedPost {
  return {
    text: proseAt(post, ".BodyTextContainer").text,
    authorHandle: textAt(post, ".HeaderLink"),
    avatarUrl: urlAt(post, ".AvatarContainer img", "src"),
    media: selectAll(post, '[class*="MediaContainer"] :is(img, video)').flatMap(mediaOfElement),
  };
}
