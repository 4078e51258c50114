import { sideToShrink } from "./sideToShrink";

test("a wide picture is shrunk by its width alone", () => {
  expect(sideToShrink({ width: 4000, height: 3000 }, 640)).toEqual({ width: 640 });
});

test("a tall picture is shrunk by its height alone", () => {
  expect(sideToShrink({ width: 500, height: 3000 }, 640)).toEqual({ height: 640 });
});

test("a small picture is not enlarged", () => {
  expect(sideToShrink({ width: 320, height: 200 }, 640)).toBeNull();
});
