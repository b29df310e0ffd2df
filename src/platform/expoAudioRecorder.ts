import {
  AudioModule,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type AudioRecorder as NativeRecorder,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState, Platform } from 'react-native';
import type {
  AudioRecorder,
  AudioRecording,
  RecordingOptions,
  RecordingSession,
} from '../core/media/audioRecorder';
import { toLevel } from '../core/media/waveform';
import { createMp4, findRecording, RECORDING_MIME_TYPE } from './recordingFiles';

type EndReason = AudioRecording['endReason'];

const PROGRESS_INTERVAL_MS = 100;
const KEEP_AWAKE_TAG = 'voice-recording';
/** The last progress report can precede the automatic stop by this much. */
const LIMIT_MARGIN_SECONDS = 1;

/** Mono AAC as ADTS, which a crash leaves readable: about 15 MB for 30 minutes. */
function createNativeRecorder(): NativeRecorder {
  const { ios, android, web, ...preset } = RecordingPresets.HIGH_QUALITY;
  // Unlike `useAudioRecorder`, the constructor expects the platform's options at the top level.
  const options = {
    ...preset,
    ...(Platform.OS === 'ios' ? ios : { ...android, outputFormat: 'aac_adts' }),
    // iOS selects the container by the extension. With a `fileName`, a media services reset would
    // overwrite the recording.
    extension: '.aac',
    numberOfChannels: 1,
    bitRate: 64_000,
    isMeteringEnabled: true,
  };
  return new AudioModule.AudioRecorder(options);
}

async function releaseRecorder(recorder: NativeRecorder): Promise<void> {
  recorder.release();
  // A failure here must not discard the finished recording.
  await Promise.allSettled([
    deactivateKeepAwake(KEEP_AWAKE_TAG),
    setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true }),
  ]);
}

/**
 * The OS can end the process and empty the cache once the app leaves the foreground. So every
 * interruption stops the recording instead of pausing it.
 */
function watchRecording(
  recorder: NativeRecorder,
  { maxDurationSeconds, onProgress }: RecordingOptions,
): RecordingSession {
  // A media services reset gives the recorder another file, so the URI is read at the start.
  const { uri } = recorder;
  if (uri === null) throw new Error('recorder.uri is null after prepareToRecordAsync.');
  const { promise: ended, resolve: endRecording } = Promise.withResolvers<EndReason>();
  let durationSeconds = 0;

  function readStatus(): { isRecording: boolean; level: number } {
    const { durationMillis, isRecording, metering } = recorder.getStatus();
    // `durationMillis` is 0 after a stop.
    durationSeconds = Math.min(
      maxDurationSeconds,
      Math.max(durationSeconds, durationMillis / 1000),
    );
    return { isRecording, level: toLevel(metering ?? -Infinity) };
  }

  function handleAutomaticEnd(): void {
    endRecording(
      durationSeconds >= maxDurationSeconds - LIMIT_MARGIN_SECONDS ? 'limit' : 'interrupted',
    );
  }

  const progressInterval = setInterval(() => {
    const { isRecording, level } = readStatus();
    if (isRecording) onProgress({ durationSeconds, level });
    else handleAutomaticEnd();
  }, PROGRESS_INTERVAL_MS);
  const subscriptions = [
    recorder.addListener('recordingStatusUpdate', ({ isFinished }) => {
      if (isFinished) handleAutomaticEnd();
    }),
    AppState.addEventListener('change', (state) => {
      if (state !== 'active') endRecording('interrupted');
    }),
  ];

  const finishRecording = async (endReason: EndReason): Promise<AudioRecording | null> => {
    clearInterval(progressInterval);
    subscriptions.forEach((subscription) => subscription.remove());
    try {
      readStatus();
      await recorder.stop();
    } catch {
      // The frames that were written are readable without a stop.
    }
    await releaseRecorder(recorder);
    if (durationSeconds === 0) return null;
    return {
      uri,
      mimeType: RECORDING_MIME_TYPE,
      durationSeconds: endReason === 'limit' ? maxDurationSeconds : durationSeconds,
      endReason,
    };
  };

  return {
    fileName: uri.slice(uri.lastIndexOf('/') + 1),
    stop: () => endRecording('stopped'),
    result: ended.then(finishRecording),
  };
}

export function createExpoAudioRecorder(): AudioRecorder {
  return {
    async requestPermission() {
      // On Android a request can pause the activity even when it is granted, which locks the app.
      if ((await getRecordingPermissionsAsync()).granted) return true;
      return (await requestRecordingPermissionsAsync()).granted;
    },
    async startRecording(options) {
      await setAudioModeAsync({ allowsRecording: true, playsInSilentMode: true });
      const recorder = createNativeRecorder();
      try {
        await recorder.prepareToRecordAsync();
        await activateKeepAwakeAsync(KEEP_AWAKE_TAG);
        recorder.record({ forDuration: options.maxDurationSeconds });
        return watchRecording(recorder, options);
      } catch (error) {
        await releaseRecorder(recorder);
        throw error;
      }
    },
    findRecording,
    createMp4,
  };
}
