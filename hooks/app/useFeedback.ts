import { type Feedback, FeedbackContext } from "@/context/FeedbackContext";

import { useProvided } from "./useProvided";

export function useFeedback(): Feedback {
  return useProvided(FeedbackContext);
}
