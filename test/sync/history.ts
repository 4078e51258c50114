import assert from "node:assert/strict";

import fc from "fast-check";

import { feeds, itemFiles, items, tombstones } from "@/db/schema";
import { isQueueEmpty } from "@/db/sync/queue";
import { idsOf } from "@/services/records/mergeItems";
import { readFeedRecord, readItemState } from "@/services/records/readRecords";

import { createLaggingCloud, type Delivery, type LaggingCloud } from "./laggingCloud";
import { createPromises } from "./promises";
import { createSimulatedDevice, type SimulatedDevice } from "./simulatedDevice";
import { type ActionName, userActions } from "./userActions";

const DEVICES = 3;
const MOST_ROUNDS = 12;

const pick = fc.noBias(fc.nat(999));
const action = fc.record({
  pick,
  name: fc.constantFrom<ActionName>(
    ...(["saveLink", "saveLink", "saveLink", "writePost", "edit", "read", "move", "move"] as const),
    ...(["fetchWhole", "fetchWhole", "fetchPart", "fetchNothing", "refetch"] as const),
    ...(["delete", "delete", "restore", "addFeed", "renameFeed", "moveFeed"] as const),
    ...(["lockFeed", "unlockFeed", "deleteFeed"] as const),
  ),
});

/** One sitting at a device: the user acts, some files arrive, and the app may sync. */
const turn = fc.record({
  device: fc.nat(DEVICES - 1),
  actions: fc.array(action, { maxLength: 4 }),
  arrivals: fc.oneof(
    fc.constant("all" as const),
    fc.array(
      fc.tuple(pick, fc.constantFrom<Delivery>("whole", "whole", "truncated", "zeroed", "twice")),
      { maxLength: 4 },
    ),
  ),
  sync: fc.constantFrom("clean", "clean", "clean", "none", "refusal", "kill", "meanwhile"),
  atCall: fc.noBias(fc.integer({ min: 1, max: 16 })),
  meanwhile: action,
  cloudIsEmptied: fc.noBias(fc.nat(49)).map((chance) => chance === 49),
});

const clockError = fc.constantFrom(0, 1000, -3_600_000, 3_600_000, 400 * 86_400_000);

export const histories = fc.record({
  clockErrors: fc.array(clockError, { minLength: DEVICES, maxLength: DEVICES }),
  turns: fc.array(turn, { maxLength: 16, size: "max" }),
});

type History = typeof histories extends fc.Arbitrary<infer Value> ? Value : never;

/** All that devices must agree on. Former URLs are only hints, which may differ. */
function stateOf({ db, contents }: SimulatedDevice) {
  const idsIn = (table: typeof items | typeof feeds | typeof tombstones) =>
    db
      .select({ id: table.id })
      .from(table)
      .orderBy(table.id)
      .all()
      .map(({ id }) => id);
  const states = [...idsIn(items), ...idsIn(tombstones)].flatMap(
    (id) => readItemState(db, id) ?? [],
  );
  return {
    items: states.map((state) => ({ ...state, formerUrls: [] })),
    feeds: idsIn(feeds).map((id) => readFeedRecord(db, id)),
    files: [...contents.keys()].filter((path) => path.startsWith("items/")).sort(),
  };
}

/** Delivers everything and syncs, until a whole round changes nothing in the cloud. */
async function comeToRest(devices: SimulatedDevice[], cloud: LaggingCloud) {
  for (let round = 0; round < MOST_ROUNDS; round++) {
    for (const { number } of devices) cloud.deliverAll(number);
    cloud.spreadStrays();
    for (const device of devices) await device.sync("full");
    if (cloud.isAtRest() && devices.every(({ db }) => isQueueEmpty(db))) return;
  }
  assert.fail("The devices never stop answering one another");
}

function assertNothingLeftBehind(device: SimulatedDevice, cloud: LaggingCloud) {
  const { items, files } = stateOf(device);
  const rows = device.db.select().from(itemFiles).orderBy(itemFiles.path).all();
  const owned = rows.filter((row) => row.isOnDevice).map((row) => row.path);
  assert.equal(files.join(), owned.join());

  const inCloud = Buffer.concat(cloud.files());
  for (const id of items.filter(({ type }) => type === "tombstone").flatMap(idsOf)) {
    assert(!inCloud.includes(`content of ${id}`), `The cloud still holds purged ${id}`);
  }
}

export async function playHistory({ clockErrors, turns }: History): Promise<void> {
  let time = Date.UTC(2026, 0, 1);
  const cloud = createLaggingCloud(DEVICES);
  const promises = createPromises(DEVICES);
  const devices = clockErrors.map((error, number) =>
    createSimulatedDevice(number, () => time + error, cloud, promises),
  );
  const [first] = devices as [SimulatedDevice];

  first.addFeed({ locked: true });
  for (const device of devices) {
    cloud.deliverAll(device.number);
    await device.sync("quick");
    device.changes.subscribe(() => promises.assertNoneExposed(device));
  }

  for (const { actions, arrivals, sync, atCall, meanwhile, ...turn } of turns) {
    const device = devices[turn.device]!;
    const act = ({ name, pick }: typeof meanwhile) =>
      void userActions(device, promises, pick)[name]();
    time += 1000;
    actions.forEach(act);

    if (turn.cloudIsEmptied) cloud.empty();
    if (arrivals === "all") cloud.deliverAll(device.number);
    else for (const [pick, how] of arrivals) cloud.deliver(device.number, pick, how);

    if (sync === "clean") await device.sync("quick");
    else if (sync === "meanwhile")
      await device.sync("quick", { atCall, what: () => act(meanwhile) });
    else if (sync !== "none") await device.sync("quick", { atCall, what: sync });
  }

  await comeToRest(devices, cloud);
  for (const device of devices.slice(1)) assert.deepEqual(stateOf(device), stateOf(first));
  promises.assertNoneLost(first);
  assertNothingLeftBehind(first, cloud);
}
