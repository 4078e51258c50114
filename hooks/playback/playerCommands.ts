import type { VideoPlayer, VideoPlayerStatus } from "expo-video";

// A player is changed by assignment, which the React Compiler allows only outside components.

const TICK_SEC = 0.25;

export function play(player: VideoPlayer): void {
  player.timeUpdateEventInterval = TICK_SEC;
  player.play();
}

export function pause(player: VideoPlayer): void {
  player.timeUpdateEventInterval = 0;
  player.pause();
}

export function seek(player: VideoPlayer, seconds: number): void {
  player.currentTime = seconds;
}

export function setMuted(player: VideoPlayer, isMuted: boolean): void {
  player.muted = isMuted;
}

export function setSpeed(player: VideoPlayer, speed: number): void {
  const wasPlaying = player.playing;
  player.preservesPitch = true;
  player.playbackRate = speed;
  // On iOS, giving a paused player a rate starts it.
  if (!wasPlaying) player.pause();
}

/** Resolves true once the file can play, and false if it cannot be read. */
export function whenLoaded(player: VideoPlayer): Promise<boolean> {
  return new Promise((resolve) => {
    const subscription = player.addListener("statusChange", ({ status }) => settle(status));
    function settle(status: VideoPlayerStatus) {
      if (status !== "readyToPlay" && status !== "error") return;
      subscription.remove();
      resolve(status === "readyToPlay");
    }
    settle(player.status);
  });
}
