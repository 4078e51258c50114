import { useFeedback } from "@/hooks/app/useFeedback";
import { useServices } from "@/hooks/app/useServices";

/** Prompts unless the session is unlocked already, and resolves true once it is. */
export function useUnlock(): (reason: string) => Promise<boolean> {
  const { lock } = useServices();
  const { ask } = useFeedback();

  return async (reason) => {
    const result = await lock.unlock(reason);
    if (result === "unavailable") {
      await ask({
        icon: "lock-closed",
        title: "Still locked",
        message:
          "This device has no passcode or biometrics. Set one up in its settings to open locked feeds.",
      });
    }
    return result === "passed";
  };
}
