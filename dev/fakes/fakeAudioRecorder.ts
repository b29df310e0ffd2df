import type { AudioRecorder, AudioRecording } from '../../src/core/media/audioRecorder';
import type { FakeDependencies, FakeFileStore } from './fakeDependencies';
import { writeTemporaryFile } from './temporaryFile';

type EndReason = AudioRecording['endReason'];

export interface FakeAudioRecorder extends AudioRecorder {
  setPermissionGranted(isGranted: boolean): void;
  isRecording(): boolean;
  /** Ends the recording as a phone call would. */
  interrupt(): void;
  /** Leaves a recording as a killed process would. */
  abandonRecording(fileName: string, durationSeconds: number): Promise<void>;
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
  const abandonedRecordings = new Map<string, AudioRecording>();

  async function writeRecording(
    durationSeconds: number,
    endReason: EndReason,
  ): Promise<AudioRecording> {
    const uri = await writeTemporaryFile(fileStore, 'aac', String(durationSeconds));
    return { uri, mimeType: 'audio/aac', durationSeconds, endReason };
  }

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
        return durationSeconds === 0 ? null : writeRecording(durationSeconds, endReason);
      });
      return { fileName: `recording-${startedAtMs}.aac`, stop: () => resolve('stopped'), result };
    },
    findRecording: async (fileName) => abandonedRecordings.get(fileName) ?? null,
    async createMp4(recordingUri) {
      return writeTemporaryFile(fileStore, 'm4a', await fileStore.readBytes(recordingUri));
    },
    async abandonRecording(fileName, durationSeconds) {
      abandonedRecordings.set(fileName, await writeRecording(durationSeconds, 'interrupted'));
    },
    setPermissionGranted(isGranted) {
      isPermissionGranted = isGranted;
    },
    isRecording: () => endRecording !== null,
    interrupt: () => endRecording?.('interrupted'),
  };
}
