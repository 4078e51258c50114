import type { ReactNode } from "react";

import { Backdrop } from "./Backdrop";
import { FilePage } from "./FilePage";
import { FramedPage } from "./FramedPage";
import type { PageProps } from "./pageState";
import { Poster } from "./Poster";

/** One video, filling the screen. */
export function VideoPage(props: PageProps): ReactNode {
  const { clip, isLoaded } = props;
  return (
    <>
      <Backdrop posterPath={clip.posterPath} />
      {clip.plays !== "file" && <FramedPage {...props} />}
      {clip.plays === "file" &&
        (isLoaded ? <FilePage {...props} clip={clip} /> : <Poster path={clip.posterPath} />)}
    </>
  );
}
