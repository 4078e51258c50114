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

test("a relock closes the in-app browser", async () => {
  const { phase, handoff } = await unlocked();

  phase.set("background");

  expect(handoff.closeBrowser).toHaveBeenCalledTimes(1);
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

test("leaving an iPhone while a picker of ours is open relocks at once", async () => {
  const { lock, phase } = await unlocked();

  await lock.duringErrand(async () => {
    phase.set("inactive");
    phase.set("background");
  });

  expect(lock.access.get()).toBe("locked");
});

test("setting the clock back does not stretch the time allowed in a picker", async () => {
  const { lock, phase } = await unlocked();
  jest.useFakeTimers();

  await lock.duringErrand(async () => {
    phase.set("background");
    jest.setSystemTime(Date.now() - 3_600_000);
    phase.set("active");
  });

  expect(lock.access.get()).toBe("locked");
});

describe("a prompt that passes while the app is in the background", () => {
  async function passInBackground({ afterMs }) {
    jest.useFakeTimers();
    const device = createFakeDevice();
    device.biometrics.prompt.mockImplementation(async () => {
      device.phase.set("background");
      jest.advanceTimersByTime(afterMs);
      return "passed";
    });
    const lock = createLock(device);
    const result = lock.unlock("Open Gifts");
    await jest.advanceTimersByTimeAsync(100);
    return { ...device, lock, result };
  }

  test("opens nothing while the app is away", async () => {
    const { lock } = await passInBackground({ afterMs: 0 });

    expect(lock.access.get()).toBe("locked");
  });

  test("does not count when the app comes back later", async () => {
    const { lock, phase, result } = await passInBackground({ afterMs: 0 });

    jest.advanceTimersByTime(30_000);
    phase.set("active");

    expect([await result, lock.access.get()]).toEqual(["refused", "locked"]);
  });

  test("counts when Android's passcode screen hands straight back, however long it took", async () => {
    const { lock, phase, result } = await passInBackground({ afterMs: 90_000 });

    phase.set("active");

    expect([await result, lock.access.get()]).toEqual(["passed", "unlocked"]);
  });
});
