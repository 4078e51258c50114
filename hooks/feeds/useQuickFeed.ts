import { useState } from "react";

import { useAttempt } from "@/hooks/app/useAttempt";
import { useServices } from "@/hooks/app/useServices";
import { createFeed, feedErrors, newFeedFields } from "@/services/library/feeds";

interface QuickFeed {
  name: string;
  setName: (name: string) => void;
  error: string | undefined;
  create: () => void;
}

/** Makes a feed from a name alone, with the default options. */
export function useQuickFeed(onCreated: (feedId: string) => void): QuickFeed {
  const { library } = useServices();
  const attempt = useAttempt();
  const [name, setName] = useState("");
  const [error, setError] = useState<string>();

  function create() {
    const fields = { ...newFeedFields, name };
    const problem = feedErrors(fields).name;
    setError(problem);
    if (!problem)
      void attempt("Couldn't save the feed", () => onCreated(createFeed(library, fields)));
  }

  return { name, setName, error, create };
}
