import { useFeedback } from "./useFeedback";

/** Runs a write. If it fails, the user is told `failure` and the result is false. */
type Attempt = (failure: string, write: () => unknown) => Promise<boolean>;

export function useAttempt(): Attempt {
  const { toast } = useFeedback();
  return async (failure, write) => {
    try {
      await write();
      return true;
    } catch {
      toast({ message: failure, outcome: "failure" });
      return false;
    }
  };
}
