import { useState } from "react";

import { useAttempt } from "@/hooks/app/useAttempt";
import { useFeedback } from "@/hooks/app/useFeedback";
import { useServices } from "@/hooks/app/useServices";
import type { PickedPlace } from "@/services/seams";

interface SourcePicker {
  /** The albums to choose from, once the user has asked for them. */
  albums: PickedPlace[];
  pickFolder: () => void;
  showAlbums: () => void;
  choose: (place: PickedPlace) => void;
}

const refused = {
  title: "No access to photos",
  message: "Let Tuckaway see your photos in your device's settings, then try again.",
};
const noAlbums = {
  title: "No albums found",
  message: "Make an album in your photo app, and check that Tuckaway may see all your photos.",
};

/** Picks the folder or photo album behind a local feed. */
export function useSourcePicker(onPick: (place: PickedPlace) => void): SourcePicker {
  const { device, lock } = useServices();
  const { ask } = useFeedback();
  const attempt = useAttempt();
  const [albums, setAlbums] = useState<PickedPlace[]>([]);

  function choose(place: PickedPlace) {
    setAlbums([]);
    onPick(place);
  }

  const pickFolder = () =>
    attempt("Couldn't open that folder", async () => {
      const folder = await lock.duringErrand(() => device.pickers.pickFolder());
      if (folder) choose(folder);
    });

  const showAlbums = () =>
    attempt("Couldn't read your albums", async () => {
      const found = await lock.duringErrand(() => device.localSources.listAlbums());
      if (found?.length) setAlbums(found);
      else await ask({ icon: "images-outline", ...(found ? noAlbums : refused) });
    });

  return { albums, pickFolder, showAlbums, choose };
}
