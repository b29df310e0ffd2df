import type { AudioRecorder } from '../media/audioRecorder';
import type { MediaPicker } from '../media/mediaPicker';
import type { AttachmentSource } from './createAttachment';
import type { UnfinishedCapture } from './draft';
import { MAX_VOICE_SECONDS } from './entryLimits';

/** The measured levels are lost with the process, and a waveform of zeros would look silent. */
const UNKNOWN_LEVEL = 0.35;

/** Resolves to what `capture` had written when its process was killed, or to null. */
export async function recoverCapture(
  { audioRecorder, mediaPicker }: { audioRecorder: AudioRecorder; mediaPicker: MediaPicker },
  capture: UnfinishedCapture,
): Promise<AttachmentSource | null> {
  if (capture.type !== 'voice') {
    const media = await mediaPicker.findCameraMedia(capture);
    return media && { ...media, type: capture.type };
  }

  const recording = await audioRecorder.findRecording(capture.fileName);
  if (recording === null) return null;
  // The encoder can write a few frames past the limit.
  const durationSeconds = Math.min(recording.durationSeconds, MAX_VOICE_SECONDS);
  return { ...recording, type: 'voice', durationSeconds, levels: [UNKNOWN_LEVEL] };
}
