import { act, fireEvent, render, screen } from "@testing-library/react-native";

import { App } from "@/app/App";
import { createLibrary } from "@/services/library/library";
import type { AppPhase } from "@/services/seams";

import { createFakeDevice } from "./fakes/Device";
import type { Route } from "./fakes/Web";
import { FakeWebFrame } from "./fakes/WebFrame";
import { withTestHelpers } from "./library";

/** A phone with Tuckaway installed and not yet running. `routes` are the sites that it can reach. */
export function createPhone(routes: Record<string, Route> = {}) {
  const device = createFakeDevice(routes);

  async function launch() {
    render(<App device={device} WebFrame={FakeWebFrame} />);
    await screen.findAllByRole("button");
  }

  return {
    ...device,
    /** Arrange it before launching: the running app does not hear of changes made through it. */
    library: withTestHelpers(createLibrary(device.db, device)),
    launch,
    async restart() {
      await screen.unmountAsync();
      await launch();
    },
    share: (text: string) => act(async () => device.incomingShares.emit(text)),
    setOnline: (isOnline: boolean) => act(async () => device.online.set(isOnline)),
    setPhase: (phase: AppPhase) => act(async () => device.phase.set(phase)),
  };
}

export type Phone = ReturnType<typeof createPhone>;

/** The control with this label. Where a sheet lies over a screen, the sheet's comes last. */
async function control(label: string | RegExp) {
  return (await screen.findAllByLabelText(label)).at(-1)!;
}

export async function tap(label: string | RegExp) {
  const target = await control(label);
  await act(async () => void fireEvent.press(target));
}

export async function longPress(label: string | RegExp) {
  const target = await control(label);
  await act(async () => void fireEvent(target, "longPress"));
}

export async function type(label: string, text: string) {
  const target = await control(label);
  await act(async () => void fireEvent.changeText(target, text));
}

export async function switchToFeed(name: string) {
  await tap(/^Switch feed/);
  await tap(name);
}
