import { playerUrlOf, toEmbedHtml } from "./embed";

test.each([
  "https://www.youtube.com/embed/Tide_pool-1?playsinline=1&start=90",
  "https://www.tiktok.com/player/v1/7600000000000000001",
  "https://open.douyin.com/player/video?vid=7600000000000000001",
  "https://vk.com/video_ext.php?oid=-7&id=9",
])("the player at %s is read back whole", (player) => {
  expect(playerUrlOf(toEmbedHtml(player))?.href).toBe(player);
});

test.each([
  "https://shore.example/embed/1",
  "http://www.youtube.com/embed/Tide_pool-1",
  "https://www.tiktok.com/player/v1/../../@fern",
  "https://vk.com/away.php?to=https://shore.example/video_ext.php",
  "javascript:alert(1)",
])("%s is not a player", (address) => {
  expect(playerUrlOf(toEmbedHtml(address))).toBeNull();
});
