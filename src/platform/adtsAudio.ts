import type * as Mediabunny from 'mediabunny';
import { yieldToEventLoop } from '../core/async/yieldToEventLoop';

/*
 * ADTS is AAC with a header on every frame and no index, so a file that a crash has cut short is
 * still readable. Both functions ignore an incomplete last frame.
 */

/** About 12 seconds of audio. */
const PACKETS_PER_SLICE = 500;

/** The library is large, so it is evaluated on first use. */
function loadMediabunny(): typeof Mediabunny {
  return require('mediabunny') as typeof Mediabunny;
}

async function openAudioTrack(adtsBytes: Uint8Array): Promise<Mediabunny.InputAudioTrack> {
  const { ADTS, BufferSource, Input } = loadMediabunny();
  const input = new Input({ source: new BufferSource(adtsBytes), formats: [ADTS] });
  const track = await input.getPrimaryAudioTrack();
  if (track === null) throw new Error('adtsBytes has no audio track.');
  return track;
}

export async function readAdtsDurationSeconds(adtsBytes: Uint8Array): Promise<number> {
  return (await openAudioTrack(adtsBytes)).computeDuration();
}

/** Copies the AAC frames into an MP4 container without decoding them. */
export async function remuxAdtsToMp4(adtsBytes: Uint8Array): Promise<ArrayBuffer> {
  const { BufferTarget, EncodedAudioPacketSource, EncodedPacketSink, Mp4OutputFormat, Output } =
    loadMediabunny();
  const track = await openAudioTrack(adtsBytes);
  const metadata = { decoderConfig: (await track.getDecoderConfig()) ?? undefined };
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target });
  const packetSource = new EncodedAudioPacketSource('aac');
  output.addAudioTrack(packetSource);
  await output.start();

  let packetCount = 0;
  for await (const packet of new EncodedPacketSink(track).packets()) {
    await packetSource.add(packet, metadata);
    packetCount += 1;
    if (packetCount % PACKETS_PER_SLICE === 0) await yieldToEventLoop();
  }
  await output.finalize();
  if (target.buffer === null) throw new Error('target.buffer is null after finalize.');
  return target.buffer;
}
