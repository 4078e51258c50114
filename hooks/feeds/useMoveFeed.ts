import { useAttempt } from "@/hooks/app/useAttempt";
import { useServices } from "@/hooks/app/useServices";
import { moveFeed } from "@/services/library/feeds";

export function useMoveFeed(): (feedId: string, step: -1 | 1) => void {
  const { library } = useServices();
  const attempt = useAttempt();
  return (feedId, step) =>
    void attempt("Couldn't move the feed", () => moveFeed(library, feedId, step));
}
