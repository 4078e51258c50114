import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { type ReaderPrefs, readerSizes } from "@/lib/readerPrefs";

const initialState: ReaderPrefs = { font: "serif", sizePt: 18, theme: null };

export const readerSlice = createSlice({
  name: "reader",
  initialState,
  reducers: {
    readerPrefsChanged(state, { payload }: PayloadAction<Partial<ReaderPrefs>>) {
      const { sizePt, ...rest } = { ...state, ...payload };
      return { ...rest, sizePt: Math.min(readerSizes.max, Math.max(readerSizes.min, sizePt)) };
    },
  },
});

export const { readerPrefsChanged } = readerSlice.actions;
