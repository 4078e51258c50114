import { joinUri, nameInUri, toFilePath } from "./uris";

const storage = "content://com.android.externalstorage.documents/tree";

test("a joined path escapes what Android's URI parser refuses", () => {
  expect(joinUri("file:///data/", "a b/[1]|50%.jpg")).toBe(
    "file:///data/a%20b/%5B1%5D%7C50%25.jpg",
  );
});

test.each([
  ["file:///Photos/Summer%202024/", "Summer 2024"],
  ["file:///Photos/12%3A30.jpg", "12:30.jpg"],
  [`${storage}/primary%3ADCIM/document/primary%3ADCIM%2FTrips%2Fsea.jpg`, "sea.jpg"],
  [`${storage}/primary%3APictures/`, "Pictures"],
  [`${storage}/1A2B-3C4D%3A/`, "1A2B-3C4D"],
])("%s is named %s", (uri, name) => {
  expect(nameInUri(uri)).toBe(name);
});

test("a file path has no scheme and no escapes", () => {
  expect(toFilePath("file:///var/My%20App/a.mp4")).toBe("/var/My App/a.mp4");
});
