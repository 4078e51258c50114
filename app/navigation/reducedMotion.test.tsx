import { screen } from "@testing-library/react-native";
import { useReducedMotion } from "react-native-reanimated";
import { ScreenStackItem } from "react-native-screens";

import { createPhone, tap } from "@/test/helpers/app";

jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  useReducedMotion: jest.fn(),
}));

test.each([
  { setting: "off", animation: "slide_from_right" },
  { setting: "on", animation: "fade" },
])("with reduced motion $setting, screens open by $animation", async ({ setting, animation }) => {
  useReducedMotion.mockReturnValue(setting === "on");
  await createPhone().launch();

  await tap("Settings");
  await tap("Appearance");

  const opened = screen.UNSAFE_getAllByType(ScreenStackItem);
  expect(new Set(opened.map(({ props }) => props.stackAnimation))).toEqual(new Set([animation]));
});
