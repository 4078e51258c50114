import { useAttempt } from "./useAttempt";
import { useServices } from "./useServices";

export function useOpenLink(): (url: string) => void {
  const { handoff } = useServices().device;
  const attempt = useAttempt();
  return (url) => void attempt("This link couldn't be opened", () => handoff.openInBrowser(url));
}
