import { EventEmitter } from "node:events";

import type { VideoPlayerStatus } from "expo-video";
import { useEffect, useState } from "react";
import { View } from "react-native";

/** Takes the place of expo-video. Every file lasts 100 seconds, and one named "broken" fails. */
class FakePlayer {
  status: VideoPlayerStatus = "loading";
  playing = false;
  muted = false;
  loop = false;
  playbackRate = 1;
  currentTime = 0;
  duration = 0;
  private events = new EventEmitter();

  constructor(readonly uri: string) {
    players.alive.push(this);
    players.mostAlive = Math.max(players.mostAlive, players.alive.length);
    void Promise.resolve().then(() => this.load());
  }

  addListener(name: string, listener: (event: unknown) => void) {
    this.events.on(name, listener);
    return { remove: () => this.events.off(name, listener) };
  }

  play = () => this.setPlaying(true);
  pause = () => this.setPlaying(false);

  release() {
    players.alive = players.alive.filter((player) => player !== this);
  }

  /** For tests: time passes until the player has reached this second. */
  playUntil(currentTime: number) {
    this.currentTime = currentTime;
    this.events.emit("timeUpdate", { currentTime });
    if (currentTime >= this.duration) this.events.emit("playToEnd");
  }

  private load() {
    this.status = this.uri.includes("broken") ? "error" : "readyToPlay";
    this.duration = 100;
    this.events.emit("statusChange", { status: this.status });
  }

  private setPlaying(isPlaying: boolean) {
    if (!players.alive.includes(this)) throw new Error("The player was already released.");
    this.playing = isPlaying;
    this.events.emit("playingChange", { isPlaying });
  }
}

export const players = { alive: new Array<FakePlayer>(), mostAlive: 0 };

export function useVideoPlayer(uri: string, setup: (player: FakePlayer) => void) {
  const [player] = useState(() => {
    const created = new FakePlayer(uri);
    setup(created);
    return created;
  });
  useEffect(() => () => player.release(), [player]);
  return player;
}

export const VideoView = () => <View />;
