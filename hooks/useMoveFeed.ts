import { moveFeed } from "@/services/library/feeds";

import { useAttempt } from "./useAttempt";
import { useServices } from "./useServices";

export function useMoveFeed(): (feedId: string, step: -1 | 1) => void {
  const { library } = useServices();
  const attempt = useAttempt();
  return (feedId, step) =>
    void attempt("Couldn't move the feed", () => moveFeed(library, feedId, step));
}
