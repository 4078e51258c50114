import { combineSlices, configureStore, type Store } from "@reduxjs/toolkit";
import { PERSIST, persistReducer, persistStore, REHYDRATE, type Storage } from "redux-persist";

import { readerSlice } from "./readerSlice";
import { viewSlice } from "./viewSlice";

const reducer = combineSlices(readerSlice, viewSlice);

/** View state and reader preferences. Saved items live in SQLite. */
export type AppState = ReturnType<typeof reducer>;

/** Resolves once the stored state is back, so that the first frame has the right colours. */
export function loadStore(storage: Storage): Promise<Store<AppState>> {
  const store = configureStore({
    reducer: persistReducer({ key: "tuckaway", version: 1, storage, timeout: 0 }, reducer),
    middleware: (defaults) =>
      defaults({ serializableCheck: { ignoredActions: [PERSIST, REHYDRATE] } }),
  });
  return new Promise((resolve) => persistStore(store, null, () => resolve(store)));
}
