import { useAttempt } from "./useAttempt";
import { useServices } from "./useServices";

export function useOpenLink(): (url: string) => Promise<unknown> {
  const { handoff } = useServices().device;
  const attempt = useAttempt();
  return (url) => attempt("This link couldn't be opened", () => handoff.openInBrowser(url));
}
