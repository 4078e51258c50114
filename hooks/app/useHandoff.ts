import { useAttempt } from "./useAttempt";
import { useFeedback } from "./useFeedback";
import { useServices } from "./useServices";

interface HandoffActions {
  shareLink: (url: string) => Promise<unknown>;
  copyLink: (url: string) => void;
  openPdf: (path: string) => void;
  /** Tries the platform's own app, then the web page. */
  openInApp: (deepLink: string | null, url: string) => void;
}

export function useHandoff(): HandoffActions {
  const { device, lock } = useServices();
  const { handoff, clipboard } = device;
  const { toast } = useFeedback();
  const attempt = useAttempt();

  return {
    shareLink: (url) =>
      attempt("Couldn't share the link", () => lock.duringErrand(() => handoff.shareLink(url))),
    openPdf: (path) =>
      attempt("Couldn't open the PDF", () => handoff.shareFile(path, "application/pdf")),
    copyLink: (url) =>
      attempt("Couldn't copy the link", async () => {
        await clipboard.write(url);
        toast({ message: "Link copied", outcome: "success" });
      }),
    openInApp: (deepLink, url) =>
      attempt("Couldn't open this profile", async () => {
        if (!(await handoff.openInApp(deepLink ?? url))) await handoff.openInBrowser(url);
      }),
  };
}
