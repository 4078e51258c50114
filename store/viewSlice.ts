import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { HOME_FEED_ID } from "@/lib/feed";
import type { Accent, Scheme } from "@/lib/theme/palette";

export interface ViewState {
  feedId: string;
  scheme: Scheme | "system";
  accent: Accent;
}

const initialState: ViewState = { feedId: HOME_FEED_ID, scheme: "system", accent: "sky" };

export const viewSlice = createSlice({
  name: "view",
  initialState,
  reducers: {
    feedChosen(state, action: PayloadAction<string>) {
      state.feedId = action.payload;
    },
    schemeChosen(state, action: PayloadAction<ViewState["scheme"]>) {
      state.scheme = action.payload;
    },
    accentChosen(state, action: PayloadAction<Accent>) {
      state.accent = action.payload;
    },
  },
});

export const { feedChosen, schemeChosen, accentChosen } = viewSlice.actions;
