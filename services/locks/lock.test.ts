import { createFakeDevice } from "@/test/fakes/Device";

import { createLock } from "./lock";

async function unlocked() {
  const device = createFakeDevice();
  const lock = createLock(device);
  await lock.unlock("Open Gifts");
  return { ...device, lock };
}

afterEach(() => jest.useRealTimers());

test.each(["refused", "unavailable"])(
  "the lock stays shut when the prompt is %s",
  async (answer) => {
    const device = createFakeDevice();
    device.biometrics.prompt.mockResolvedValue(answer);
    const lock = createLock(device);

    await lock.unlock("Open Gifts");

    expect(lock.access.get()).toBe("locked");
  },
);

test("two quick taps share one prompt", async () => {
  const device = createFakeDevice();
  const lock = createLock(device);

  await Promise.all([lock.unlock("Open Gifts"), lock.unlock("Open Gifts")]);

  expect(device.biometrics.prompt).toHaveBeenCalledTimes(1);
});

test("going to the background relocks", async () => {
  const { lock, phase } = await unlocked();

  phase.set("background");

  expect(lock.access.get()).toBe("locked");
});

test("a system prompt over the app does not relock", async () => {
  const { lock, phase } = await unlocked();

  phase.set("inactive");
  phase.set("active");

  expect(lock.access.get()).toBe("unlocked");
});

test.each([
  [5, "unlocked"],
  [600, "locked"],
])("after %i seconds in a picker of ours, the app is %s", async (seconds, access) => {
  const { lock, phase } = await unlocked();
  jest.useFakeTimers();

  await lock.duringErrand(async () => {
    phase.set("background");
    jest.advanceTimersByTime(seconds * 1000);
    phase.set("active");
  });

  expect(lock.access.get()).toBe(access);
});

test("the app switcher is shielded from the unlock until the app is back and locked", async () => {
  const { phase, screenShield } = await unlocked();

  phase.set("background");
  expect(screenShield.setRaised).toHaveBeenLastCalledWith(true);
  phase.set("active");
  expect(screenShield.setRaised).toHaveBeenLastCalledWith(false);
});
