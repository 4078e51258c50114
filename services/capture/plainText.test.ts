import { fetchPage } from "@/test/fakes/Fetcher";

const fetchText = (body: string) => fetchPage({ headers: { "content-type": "text/plain" }, body });

test("a text file is an article, titled by its first line", async () => {
  const capture = await fetchText("Tide pools\r\n\r\nGo at low water.");

  expect(capture).toMatchObject({ kind: "article", status: "saved", title: "Tide pools" });
});

test("a text file keeps its lines, its indentation and its angle brackets", async () => {
  const capture = await fetchText("Low\n<tide>\n\n    6:00");

  expect(capture.article?.cleanHtml).toBe("<p>Low<br>&lt;tide&gt;</p><pre>    6:00</pre>");
});
