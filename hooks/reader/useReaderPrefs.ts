import { useDispatch } from "react-redux";

import { useAppSelector } from "@/hooks/app/useAppSelector";
import type { ReaderPrefs } from "@/lib/readerPrefs";
import { readerPrefsChanged } from "@/store/readerSlice";

export function useReaderPrefs(): [ReaderPrefs, (change: Partial<ReaderPrefs>) => void] {
  const dispatch = useDispatch();
  const prefs = useAppSelector((state) => state.reader);
  return [prefs, (change) => dispatch(readerPrefsChanged(change))];
}
