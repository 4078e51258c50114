import { render } from "@testing-library/react-native";
import { AccessibilityInfo } from "react-native";

import { FieldError } from "./Field";

test("a field's error is read out as it appears", () => {
  render(<FieldError message="Not a valid link" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Not a valid link");
});
