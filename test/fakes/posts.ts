import { jpeg, json, mp4, type Route } from "./Web";

interface Post {
  id?: number;
  text?: string;
  date?: string;
  media?: ("image" | "video")[];
  /** Fields of the server's answer, in place of the usual ones. */
  fields?: object;
}

/** A post on an invented Mastodon server: its link, and the routes that serve it and its media. */
export function fakePost({
  id = 1,
  text = "Low tide",
  date = "2024-05-04",
  media = [],
  fields,
}: Post = {}) {
  const link = `https://social.example/@fern/${id}`;
  const routes: Record<string, Route> = {};

  const attachments = media.map((type, index) => {
    const url = `https://files.social.example/${id}/${index}`;
    routes[url] = type === "video" ? mp4 : jpeg;
    routes[`${url}/small`] = jpeg;
    return { type, url, preview_url: `${url}/small` };
  });
  routes[`https://social.example/api/v1/statuses/${id}`] = json({
    id: String(id),
    url: link,
    account: { acct: "fern", display_name: "Fern" },
    content: `<p>${text}</p>`,
    created_at: `${date}T12:00:00Z`,
    media_attachments: attachments,
    ...fields,
  });
  return { link, routes };
}
