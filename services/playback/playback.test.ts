import { createLock } from "@/services/locks/lock";
import { createFakeDevice } from "@/test/fakes/Device";

import { createPlayback, stopWhenAway } from "./playback";

async function playWhileUnlocked() {
  const device = createFakeDevice();
  const lock = createLock(device);
  const playback = createPlayback();
  stopWhenAway(playback, lock, device.phase);
  await lock.unlock("Open Private");
  playback.holder.set("player");
  return { playback, lock, phase: device.phase };
}

test("a relock stops playback while the app is still in front", async () => {
  const { playback, lock } = await playWhileUnlocked();
  lock.relock();
  expect(playback.holder.get()).toBeNull();
});

test("a system prompt does not stop playback", async () => {
  const { playback, phase } = await playWhileUnlocked();
  phase.set("inactive");
  expect(playback.holder.get()).toBe("player");
});
