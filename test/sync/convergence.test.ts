import fc from "fast-check";

import { histories, playHistory } from "./history";

const numRuns = Number(process.env.SYNC_HISTORIES ?? 60);
const seed = Number(process.env.SYNC_SEED ?? 1);

test(
  "three devices converge, lose no save and expose no locked one, whatever the cloud does",
  () => fc.assert(fc.asyncProperty(histories, playHistory), { numRuns, seed }),
  60_000 + numRuns * 2_000,
);
