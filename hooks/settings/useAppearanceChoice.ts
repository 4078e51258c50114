import { useDispatch } from "react-redux";

import { useAppSelector } from "@/hooks/app/useAppSelector";
import { accentChosen, schemeChosen, type ViewState } from "@/store/viewSlice";

interface AppearanceChoice extends Pick<ViewState, "scheme" | "accent"> {
  chooseScheme: (scheme: ViewState["scheme"]) => void;
  chooseAccent: (accent: ViewState["accent"]) => void;
}

export function useAppearanceChoice(): AppearanceChoice {
  const dispatch = useDispatch();
  const { scheme, accent } = useAppSelector((state) => state.view);
  return {
    scheme,
    accent,
    chooseScheme: (chosen) => dispatch(schemeChosen(chosen)),
    chooseAccent: (chosen) => dispatch(accentChosen(chosen)),
  };
}
