import {
  EncodedAudioPacketSource,
  type EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  type InputAudioTrack,
  type InputTrack,
  type InputVideoTrack,
  Mp4OutputFormat,
  Output,
  StreamTarget,
  type StreamTargetChunk,
} from "mediabunny";

import { MB } from "@/lib/limits";
import { mediaFailures } from "@/services/media/failures";
import type { OpenFile } from "@/services/seams";

export interface Tracks {
  picture: InputVideoTrack;
  sound: InputAudioTrack | null;
}

/** One track on its way into the file. */
interface Lane {
  /** When its next packet plays. Infinity once it has ended. */
  nextTime(): number;
  copyNext(startTime: number): Promise<void>;
}

async function openLane(
  track: InputTrack,
  write: (packet: EncodedPacket) => Promise<void>,
): Promise<Lane> {
  const packets = new EncodedPacketSink(track);
  let next = await packets.getFirstKeyPacket();
  if (!next) throw mediaFailures.unreadableVideo();
  return {
    nextTime: () => next?.timestamp ?? Infinity,
    async copyNext(startTime) {
      if (!next) return;
      await write(next.clone({ timestamp: next.timestamp - startTime }));
      next = await packets.getNextPacket(next);
    },
  };
}

async function addPicture(output: Output, track: InputVideoTrack): Promise<Lane> {
  const [codec, decoderConfig] = [await track.getCodec(), await track.getDecoderConfig()];
  if (!codec || !decoderConfig) throw mediaFailures.unreadableVideo();
  const source = new EncodedVideoPacketSource(codec);
  output.addVideoTrack(source, { rotation: await track.getRotation() });
  return openLane(track, (packet) => source.add(packet, { decoderConfig }));
}

async function addSound(output: Output, track: InputAudioTrack): Promise<Lane> {
  const [codec, decoderConfig] = [await track.getCodec(), await track.getDecoderConfig()];
  if (!codec || !decoderConfig) throw mediaFailures.unreadableVideo();
  const source = new EncodedAudioPacketSource(codec);
  output.addAudioTrack(source);
  return openLane(track, (packet) => source.add(packet, { decoderConfig }));
}

/** Copies the tracks' packets as they are, in playing order, a megabyte at a time. */
export async function writeMp4({ picture, sound }: Tracks, file: OpenFile): Promise<void> {
  const stream = new WritableStream<StreamTargetChunk>({
    write: ({ position, data }) => file.writeAt(position, data),
  });
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: false }),
    target: new StreamTarget(stream, { chunked: true, chunkSize: MB }),
  });
  const lanes = [await addPicture(output, picture)];
  if (sound) lanes.push(await addSound(output, sound));
  const earliest = () => lanes.reduce((a, b) => (b.nextTime() < a.nextTime() ? b : a));

  await output.start();
  // A stream's clock starts anywhere, and a file's at zero.
  const startTime = earliest().nextTime();
  while (earliest().nextTime() < Infinity) await earliest().copyNext(startTime);
  await output.finalize();
}
