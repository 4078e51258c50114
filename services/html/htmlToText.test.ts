import { htmlToText } from "./htmlToText";

test.each([
  ["paragraphs have an empty line between them", "<p>Ebb</p>\n<p>Flow</p>", "Ebb\n\nFlow"],
  ["other blocks have a line each", "<ul><li>Ebb</li><li>Flow</li></ul>", "Ebb\nFlow"],
  ["a break starts a line", "Ebb<br> Flow<br><br>Ebb", "Ebb\nFlow\n\nEbb"],
  ["inline tags do not part a word", "<b>T</b>ide <i>pools</i>", "Tide pools"],
  ["white space collapses", "  Ebb \n and&nbsp;flow ", "Ebb and flow"],
  ["code keeps its white space", "<pre>if a:\n  b</pre>", "if a:\n  b"],
  ["entities are decoded once", "&lt;b&gt; &amp;amp;", "<b> &amp;"],
  ["scripts and styles are not text", "<style>a{}</style>Ebb<script>run()</script>", "Ebb"],
])("%s", (_rule, html, text) => {
  expect(htmlToText(html)).toBe(text);
});
