import { FileMode, type File } from 'expo-file-system';
import type * as Mediabunny from 'mediabunny';

/*
 * ADTS is AAC with a header on every frame and no index, so a file that a crash has cut short is
 * still readable. An incomplete last frame is ignored.
 */

/** The library is large, so it is evaluated on first use. */
function loadMediabunny(): typeof Mediabunny {
  return require('mediabunny') as typeof Mediabunny;
}

/** Reads can overlap, so each has its own handle. */
async function readByteRange(file: File, start: number, end: number): Promise<Uint8Array> {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return await handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}

/**
 * Reads in chunks, so that the event loop runs between them. A timer cannot do that here: Android
 * pauses timers in the background, where an interrupted recording is converted.
 */
function openAdtsInput(file: File): Mediabunny.Input {
  const { ADTS, CustomSource, Input } = loadMediabunny();
  const source = new CustomSource({
    getSize: () => file.size,
    read: (start, end) => readByteRange(file, start, end),
    prefetchProfile: 'fileSystem',
  });
  return new Input({ source, formats: [ADTS] });
}

/** Resolves to null when `adtsFile` holds no audio. */
export async function readAdtsDurationSeconds(adtsFile: File): Promise<number | null> {
  const input = openAdtsInput(adtsFile);
  return (await input.canRead()) ? input.computeDuration() : null;
}

/** Copies the AAC frames into an MP4 container without decoding them. */
export async function remuxAdtsToMp4(adtsFile: File): Promise<ArrayBuffer> {
  const { BufferTarget, Conversion, Mp4OutputFormat, Output } = loadMediabunny();
  const target = new BufferTarget();
  const output = new Output({ format: new Mp4OutputFormat({ fastStart: false }), target });
  const conversion = await Conversion.init({ input: openAdtsInput(adtsFile), output });
  await conversion.execute();
  if (target.buffer === null) throw new Error('target.buffer is null after the conversion.');
  return target.buffer;
}
