import {
  AudioModule,
  getRecordingPermissionsAsync,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  type RecorderState,
  type RecordingStatus,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';
import { setAppState } from '../../test/support/setAppState';
import { createExpoAudioRecorder } from './expoAudioRecorder';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: jest.requireActual('expo-audio/src/RecordingConstants').RecordingPresets,
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
}));
jest.mock(
  'react-native-blob-util',
  () => require('../../test/support/phoneFileLibraries').blobUtil,
);
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

const RECORDING_URI = Platform.select({
  ios: 'file:///var/mobile/Library/Caches/ExpoAudio/recording1.aac',
  default: 'file:///data/user/0/app/cache/Audio/recording1.aac',
});
/** Both platforms reset the duration when a recording stops. */
const STOPPED_STATE = { isRecording: false, durationMillis: 0 };

function mockNativeRecorder() {
  let state: Partial<RecorderState> = STOPPED_STATE;
  const recorder = {
    uri: RECORDING_URI,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(async () => {
      state = STOPPED_STATE;
    }),
    release: jest.fn(),
    getStatus: () => state,
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
    /** Sets the state and lets the adapter poll it once. */
    reportState(nextState: Partial<RecorderState>) {
      state = nextState;
      jest.advanceTimersByTime(100);
    },
    emitFinished(status: Partial<RecordingStatus>) {
      state = STOPPED_STATE;
      recorder.addListener.mock.calls[0]![1]({
        isFinished: true,
        hasError: false,
        error: null,
        ...status,
      });
    },
  };
  jest.mocked(AudioModule.AudioRecorder).mockImplementation(() => recorder as never);
  return recorder;
}

async function recordFor(durationMillis: number) {
  const recorder = mockNativeRecorder();
  const onProgress = jest.fn();
  const session = await createExpoAudioRecorder().startRecording({
    maxDurationSeconds: 1800,
    onProgress,
  });
  recorder.reportState({ isRecording: true, durationMillis, metering: -27.5 });
  return { recorder, session, onProgress };
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});
afterEach(() => jest.useRealTimers());

test.each([true, false])('reports a permission with granted %s', async (granted) => {
  jest.mocked(getRecordingPermissionsAsync).mockResolvedValue({ granted: false } as never);
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValue({ granted } as never);

  expect(await createExpoAudioRecorder().requestPermission()).toBe(granted);
});

test('does not request a permission that is already granted', async () => {
  jest.mocked(getRecordingPermissionsAsync).mockResolvedValue({ granted: true } as never);

  expect(await createExpoAudioRecorder().requestPermission()).toBe(true);
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

test('records metered mono AAC with the format of its platform', async () => {
  await recordFor(100);

  expect(AudioModule.AudioRecorder).toHaveBeenCalledWith(
    expect.objectContaining({
      extension: '.aac',
      numberOfChannels: 1,
      isMeteringEnabled: true,
      outputFormat: Platform.OS === 'ios' ? 'aac ' : 'aac_adts',
    }),
  );
});

test('lets the library name each file', async () => {
  await recordFor(100);

  expect(jest.mocked(AudioModule.AudioRecorder).mock.calls[0]![0]).not.toHaveProperty('fileName');
});

test('reports the name of the file', async () => {
  const { session } = await recordFor(100);

  expect(session.fileName).toBe('recording1.aac');
});

test('reports the duration and the level', async () => {
  const { onProgress } = await recordFor(2500);

  expect(onProgress).toHaveBeenLastCalledWith({ durationSeconds: 2.5, level: 0.5 });
});

test('returns the duration from before the stop', async () => {
  const { session } = await recordFor(10_000);

  session.stop();

  expect(await session.result).toEqual({
    uri: RECORDING_URI,
    mimeType: 'audio/aac',
    durationSeconds: 10,
    endReason: 'stopped',
  });
});

test('releases the microphone and the screen after a recording', async () => {
  const { recorder, session } = await recordFor(10_000);
  expect(activateKeepAwakeAsync).toHaveBeenCalled();

  session.stop();
  await session.result;

  expect(recorder.release).toHaveBeenCalled();
  expect(deactivateKeepAwake).toHaveBeenCalled();
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ allowsRecording: false }),
  );
});

test('returns the maximum duration after the automatic stop', async () => {
  const { recorder, session } = await recordFor(1_799_950);

  recorder.emitFinished({ url: RECORDING_URI });

  expect(await session.result).toMatchObject({ durationSeconds: 1800, endReason: 'limit' });
});

test('finishes the file when a call pauses the recorder', async () => {
  const { recorder, session } = await recordFor(7000);

  recorder.reportState({ isRecording: false, durationMillis: 7050 });

  expect(await session.result).toMatchObject({ durationSeconds: 7.05, endReason: 'interrupted' });
  expect(recorder.stop).toHaveBeenCalled();
});

test('finishes the file when the app leaves the foreground', async () => {
  const { session } = await recordFor(7000);

  await setAppState(Platform.OS === 'ios' ? 'inactive' : 'background');

  expect(await session.result).toMatchObject({ durationSeconds: 7, endReason: 'interrupted' });
});

test('returns the original file after a media services reset', async () => {
  const { recorder, session } = await recordFor(7000);

  recorder.uri = 'file:///recording2.aac';
  recorder.emitFinished({ url: null, mediaServicesDidReset: true });

  expect(await session.result).toMatchObject({ uri: RECORDING_URI, endReason: 'interrupted' });
});

test('returns the recording when the recorder fails to stop', async () => {
  const { recorder, session } = await recordFor(7000);
  recorder.stop.mockRejectedValue(new Error('Failed to stop recording'));

  session.stop();

  expect(await session.result).toMatchObject({ uri: RECORDING_URI, durationSeconds: 7 });
});

test('returns null for a recording without audio', async () => {
  const { session } = await recordFor(0);

  session.stop();

  expect(await session.result).toBeNull();
});

test('releases the recorder when it cannot be prepared', async () => {
  const recorder = mockNativeRecorder();
  recorder.prepareToRecordAsync.mockRejectedValue(new Error('Failed to prepare recorder'));

  await expect(
    createExpoAudioRecorder().startRecording({
      maxDurationSeconds: 1800,
      onProgress: jest.fn(),
    }),
  ).rejects.toThrow('Failed to prepare');

  expect(recorder.release).toHaveBeenCalled();
});
