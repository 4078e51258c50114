import "react-native-gesture-handler/jestSetup";

import { notifyManager } from "@tanstack/react-query";
import { cleanupAsync, configure } from "@testing-library/react-native/pure";

// The first save in a test file loads the parsers, which is slow while Babel's cache is cold.
configure({ asyncUtilTimeout: 45_000 });
// Reads then reach the screen within the tap that caused them, not on a later timer.
notifyManager.setScheduler(queueMicrotask);
// The library's own clean-up waits a turn first, in which the app would run on outside `act`.
afterEach(cleanupAsync);

jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock(
  "react-native-safe-area-context",
  () => jest.requireActual("react-native-safe-area-context/jest/mock").default,
);
jest.mock("expo-video", () => jest.requireActual("@/test/fakes/expoVideo"));
jest.mock("@expo/vector-icons/Ionicons", () => "Ionicons");
jest.mock("@/global.css", () => ({}));

// As on the phone, the text decoder must find no Buffer when it loads.
const { Buffer } = globalThis;
Object.assign(globalThis, { Buffer: undefined });
jest.requireActual("@exodus/bytes/encoding.js");
Object.assign(globalThis, { Buffer });
