import { useEffect, useRef, useState } from 'react';
import type { AttachmentSource } from '../../core/entries/createAttachment';
import type { DraftSession } from '../../core/entries/draftSession';
import { MAX_VOICE_SECONDS } from '../../core/entries/entryLimits';
import type { RecordingSession } from '../../core/media/audioRecorder';
import { useServices } from '../../services/ServicesContext';
import type { Notice } from './ComposerNotice';

export interface LiveRecording {
  durationSeconds: number;
  /** The latest levels, oldest first. */
  recentLevels: number[];
}

interface VoiceRecording {
  /** Null unless a recording is in progress. */
  liveRecording: LiveRecording | null;
  /** Resolves when the recording has ended, to the sources to attach: one or none. */
  recordVoice(): Promise<AttachmentSource[]>;
  stopRecording(): void;
}

const RECENT_LEVEL_COUNT = 80;

export function useVoiceRecording(
  draftSession: DraftSession,
  showNotice: (notice: Notice) => void,
): VoiceRecording {
  const { audioRecorder, audioPlayer } = useServices();
  const [liveRecording, setLiveRecording] = useState<LiveRecording | null>(null);
  const sessionRef = useRef<RecordingSession | null>(null);
  const isMountedRef = useRef(true);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
      sessionRef.current?.stop();
    };
  }, []);

  async function captureRecording(): Promise<AttachmentSource | null> {
    const levels: number[] = [];
    const session = await audioRecorder.startRecording({
      maxDurationSeconds: MAX_VOICE_SECONDS,
      onProgress({ durationSeconds, level }) {
        levels.push(level);
        setLiveRecording({ durationSeconds, recentLevels: levels.slice(-RECENT_LEVEL_COUNT) });
      },
    });
    sessionRef.current = session;
    // The microphone must not stay on when the composer closed while the recorder started.
    if (!isMountedRef.current) session.stop();
    setLiveRecording({ durationSeconds: 0, recentLevels: [] });
    draftSession.update(() => ({
      unfinishedCapture: { type: 'voice', fileName: session.fileName },
    }));
    await draftSession.flush();

    const recording = await session.result;
    if (recording?.endReason === 'interrupted') showNotice('recording_interrupted');
    if (recording?.endReason === 'limit') showNotice('recording_limit');
    return recording && { type: 'voice', levels, ...recording };
  }

  async function recordVoice(): Promise<AttachmentSource[]> {
    if (!(await audioRecorder.requestPermission())) {
      showNotice('microphone_denied');
      return [];
    }
    audioPlayer.unload();
    const source = await captureRecording().catch(() => null);
    setLiveRecording(null);
    if (source === null) showNotice('recording_failed');
    return source === null ? [] : [source];
  }

  return { liveRecording, recordVoice, stopRecording: () => sessionRef.current?.stop() };
}
