import type { AudioRecorder, AudioRecording } from '../../src/core/media/audioRecorder';
import type { FakeDependencies, FakeFileStore } from './fakeDependencies';
import { writeTemporaryFile } from './temporaryFile';

type EndReason = AudioRecording['endReason'];

export interface FakeAudioRecorder extends AudioRecorder {
  setPermissionGranted(isGranted: boolean): void;
  isRecording(): boolean;
  /** Ends the recording as a phone call would. */
  interrupt(): void;
}

const PROGRESS_INTERVAL_MS = 100;

/** The file of a fake recording holds its duration in seconds. Any other file lasts a minute. */
export async function readFakeRecordingSeconds(
  fileStore: FakeFileStore,
  uri: string,
): Promise<number> {
  return Number(new TextDecoder().decode(await fileStore.readBytes(uri))) || 60;
}

/** Syllables within phrases. */
function getSpeechLevel(timeSeconds: number): number {
  return 0.1 + 0.85 * Math.abs(Math.sin(timeSeconds * 7.3) * Math.sin(timeSeconds * 1.1 + 0.6));
}

/** The duration follows `clock`, so a test records ten seconds by advancing the clock. */
export function createFakeAudioRecorder({
  fileStore,
  clock,
}: Pick<FakeDependencies, 'fileStore' | 'clock'>): FakeAudioRecorder {
  let isPermissionGranted = true;
  let endRecording: ((endReason: EndReason) => void) | null = null;

  return {
    requestPermission: async () => isPermissionGranted,
    async startRecording({ maxDurationSeconds, onProgress }) {
      const startedAtMs = clock.getNowMs();
      const getDurationSeconds = (): number =>
        Math.min(maxDurationSeconds, (clock.getNowMs() - startedAtMs) / 1000);
      const { promise: ended, resolve } = Promise.withResolvers<EndReason>();
      endRecording = resolve;

      let reportCount = 0;
      const progressInterval = setInterval(() => {
        const durationSeconds = getDurationSeconds();
        while ((reportCount + 1) * PROGRESS_INTERVAL_MS <= durationSeconds * 1000) {
          reportCount += 1;
          onProgress({
            durationSeconds,
            level: getSpeechLevel((reportCount * PROGRESS_INTERVAL_MS) / 1000),
          });
        }
        if (durationSeconds === maxDurationSeconds) resolve('limit');
      }, PROGRESS_INTERVAL_MS);

      const result = ended.then(async (endReason) => {
        clearInterval(progressInterval);
        endRecording = null;
        const durationSeconds = getDurationSeconds();
        if (durationSeconds === 0) return null;
        const uri = await writeTemporaryFile(fileStore, 'm4a', String(durationSeconds));
        return { uri, mimeType: 'audio/mp4', durationSeconds, endReason };
      });
      return { stop: () => resolve('stopped'), result };
    },
    setPermissionGranted(isGranted) {
      isPermissionGranted = isGranted;
    },
    isRecording: () => endRecording !== null,
    interrupt: () => endRecording?.('interrupted'),
  };
}
