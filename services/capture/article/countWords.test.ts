import { countWords } from "./countWords";

test.each([
  ["", 0],
  ["It's low tide — at last.", 5],
  ["Море отступает дважды", 3],
  ["서울에서 산책", 2],
  ["潮水每天退去", 3],
  ["iPhoneで撮った", 3],
  ["น้ำลงวันละสองครั้ง", 4],
])("%j counts as %i words", (text, words) => {
  expect(countWords(text)).toBe(words);
});
