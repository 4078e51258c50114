import { render, screen } from "@testing-library/react-native";

import { ScreenFrame } from "./ScreenFrame";

jest.mock("@react-navigation/native", () => ({ useIsFocused: () => true }));
jest.useFakeTimers();

function swallowsTouchAfter(ms) {
  render(<ScreenFrame>{null}</ScreenFrame>);
  jest.advanceTimersByTime(ms);
  return screen.root.props.onStartShouldSetResponderCapture();
}

test("a screen ignores the second half of the double tap that opened it", () => {
  expect(swallowsTouchAfter(150)).toBe(true);
});

test("a screen takes touches a moment after it opens", () => {
  expect(swallowsTouchAfter(300)).toBe(false);
});
