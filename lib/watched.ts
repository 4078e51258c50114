import { createEmitter, type Subscribable } from "./emitter";

/** A value that tells its listeners when it changes. It fits `useSyncExternalStore`. */
export interface Watched<Value> extends Subscribable<Value> {
  get: () => Value;
}

export interface Settable<Value> extends Watched<Value> {
  set: (value: Value) => void;
}

export function createWatched<Value>(initial: Value): Settable<Value> {
  const { subscribe, emit } = createEmitter<Value>();
  let current = initial;
  return {
    subscribe,
    get: () => current,
    set(value) {
      if (Object.is(value, current)) return;
      current = value;
      emit(value);
    },
  };
}
