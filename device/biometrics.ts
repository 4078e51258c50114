import {
  authenticateAsync,
  getEnrolledLevelAsync,
  isEnrolledAsync,
  SecurityLevel,
} from "expo-local-authentication";

import type { Biometrics } from "@/services/seams";

const hasScreenLock = async () => (await getEnrolledLevelAsync()) !== SecurityLevel.NONE;

export const biometrics: Biometrics = {
  async enrolled() {
    if (await isEnrolledAsync()) return "biometrics";
    return (await hasScreenLock()) ? "passcode" : "none";
  },
  async prompt(reason) {
    if (!(await hasScreenLock())) return "unavailable";
    const { success } = await authenticateAsync({ promptMessage: reason });
    return success ? "passed" : "refused";
  },
};
