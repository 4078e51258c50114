import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Dimensions } from "react-native";

import { App } from "@/app/App";
import { createLibrary } from "@/services/library/library";
import type { AppPhase } from "@/services/seams";
import { createFakeDevice } from "@/test/fakes/Device";
import type { Route } from "@/test/fakes/Web";
import { FakeWebFrame } from "@/test/fakes/WebFrame";

import { withTestHelpers } from "./library";

function resizeWindow(width: number, height: number) {
  Dimensions.set({ window: { width, height, scale: 3, fontScale: 1 } });
}

const sleep = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));

/** The tab navigator draws once more after it mounts: an animation frame, and then 32 ms later. */
function finishTabTransition() {
  return act(async () => {
    await sleep(16);
    await sleep(32);
  });
}

/** A phone with Tuckaway installed and not yet running. `routes` are the sites that it can reach. */
export function createPhone(routes: Record<string, Route> = {}) {
  const device = createFakeDevice(routes);
  resizeWindow(390, 844);

  async function launch() {
    render(<App device={device} WebFrame={FakeWebFrame} />);
    await screen.findAllByRole("button");
    await finishTabTransition();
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
    resize: (width: number, height: number) => act(async () => resizeWindow(width, height)),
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

/** A list reuses its rows, so a row's place is its `index`, not its order in the tree. */
function placeOf(element: ReturnType<typeof screen.getByText> | null): number {
  return element === null ? 0 : (element.props.index ?? placeOf(element.parent));
}

/** The title or text of each card that is drawn, from the top. */
function cards(): string[] {
  return screen
    .queryAllByLabelText(/^More for /)
    .sort((a, b) => placeOf(a) - placeOf(b))
    .map((button) => button.props.accessibilityLabel.replace("More for ", ""));
}

export function expectCards(names: string[]) {
  return waitFor(() => expect(cards()).toEqual(names));
}
