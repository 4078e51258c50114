// Why devices converge: each part of an item has one order that all devices share, an edit only
// moves a part up that order, and a merge gives the higher of its two inputs or something higher
// still. Whatever a merge makes that is new is sent on like an edit, so all reach the same top.

import { laterCopy, mergeTwinCopies } from "./mergeCopies";
import { later, mergeByKey, union } from "./order";
import type { ItemRecord, ItemState, TombstoneRecord } from "./record";

/** Each id stands for one save of the link. */
export const idsOf = (state: ItemState): string[] => [state.id, ...state.formerIds];

function knowsEverySaveOf(state: ItemState, other: ItemState): boolean {
  return idsOf(other).every((id) => idsOf(state).includes(id));
}

interface Side<Part> {
  item: ItemRecord;
  part: Part;
}

/** The later of two parts, except that a removal cannot undo a save that it had not heard of. */
function laterKeepingSaves<Part extends { updatedAt: number }>(
  a: Side<Part>,
  b: Side<Part>,
  isRemoval: (part: Part) => boolean,
): Part {
  const [last, other] = later(a.part, b.part) === a.part ? [a, b] : [b, a];
  const removesOther = isRemoval(last.part) && !isRemoval(other.part);
  if (!removesOther || knowsEverySaveOf(last.item, other.item)) return last.part;
  return { ...other.part, updatedAt: last.part.updatedAt + 1 };
}

function mergeLiving(a: ItemRecord, b: ItemRecord): ItemRecord {
  const isSameSave = idsOf(a).some((id) => idsOf(b).includes(id));
  return {
    ...a,
    formerUrls: union(a.formerUrls, b.formerUrls),
    copy: isSameSave ? laterCopy(a.copy, b.copy) : mergeTwinCopies(a.copy, b.copy),
    reading: later(a.reading, b.reading),
    deletion: laterKeepingSaves(
      { item: a, part: a.deletion },
      { item: b, part: b.deletion },
      (deletion) => deletion.deletedAt !== null,
    ),
    memberships: mergeByKey(
      a.memberships,
      b.memberships,
      (membership) => membership.feedId,
      (ofA, ofB) =>
        laterKeepingSaves({ item: a, part: ofA }, { item: b, part: ofB }, (it) => !it.isMember),
    ),
  };
}

/** An item outlives a tombstone only if it was restored or saved again since that deletion. */
function mergeWithTombstone(state: ItemState, tombstone: TombstoneRecord): ItemState {
  if (state.type === "tombstone") return state.deletedAt > tombstone.deletedAt ? state : tombstone;
  if (state.deletion.updatedAt > tombstone.deletedAt) return state;
  if (knowsEverySaveOf(tombstone, state)) return tombstone;
  return { ...state, deletion: { ...state.deletion, updatedAt: tombstone.deletedAt + 1 } };
}

function mergeStates(a: ItemState, b: ItemState): ItemState {
  if (a.type === "tombstone") return mergeWithTombstone(b, a);
  if (b.type === "tombstone") return mergeWithTombstone(a, b);
  return mergeLiving(a, b);
}

/** Two versions of an item, or two saves of one link, as one item under the lowest id. */
export function mergeItems(a: ItemState, b: ItemState): ItemState {
  const id = a.id < b.id ? a.id : b.id;
  const formerIds = union(idsOf(a), idsOf(b)).filter((other) => other !== id);
  return { ...mergeStates(a, b), id, formerIds };
}
