import CameraOff from 'lucide-react-native/icons/camera-off';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ComponentProps, ReactNode } from 'react';
import { MAX_VOICE_SECONDS, type LimitViolation } from '../../core/entries/entryLimits';
import { useFormatter } from '../../services/LocaleContext';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../../ui/Banner';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { getViolationMessage } from './getViolationMessage';

const BANNERS = {
  recovered: {
    icon: NotebookPen,
    tone: 'route',
    title: 'Picked up where you left off',
    message: 'These changes are not saved yet.',
  },
  capture_lost: {
    icon: CircleAlert,
    title: 'The app closed too soon',
    message: 'No photo or recording was found. Anything you wrote is still here.',
  },
  camera_denied: {
    icon: CameraOff,
    title: 'Camera access is off',
    message: 'Allow the camera in Settings, or choose from your library.',
  },
  library_denied: {
    icon: CameraOff,
    title: 'Photo access is off',
    message: 'Allow access to your photos in Settings.',
  },
  camera_unavailable: {
    icon: CameraOff,
    title: 'The camera is not available',
    message: 'You can still choose from your library.',
  },
  microphone_denied: {
    icon: MicOff,
    title: 'Microphone access is off',
    message: 'Allow the microphone in Settings to record a voice note.',
  },
  picker_failed: {
    icon: CircleAlert,
    tone: 'danger',
    title: 'That could not be opened',
    message: 'Try again, or choose something else.',
  },
  copy_failed: {
    icon: CircleAlert,
    tone: 'danger',
    title: 'That could not be added',
    message: 'Your draft is safe. If your phone is full, free up some space first.',
  },
  recording_failed: {
    icon: MicOff,
    tone: 'danger',
    title: 'Nothing was recorded',
    message: 'Check that no call or other app is using the microphone, then try again.',
  },
  recording_interrupted: {
    icon: Mic,
    tone: 'route',
    title: 'Recording was interrupted',
    message: 'Everything up to that point has been kept.',
  },
  recording_limit: {
    icon: Mic,
    tone: 'route',
    title: `Recording stopped at ${MAX_VOICE_SECONDS / 60} minutes`,
    message: 'That is the longest a voice note can be. All of it has been kept.',
  },
  save_failed: {
    icon: CircleAlert,
    tone: 'danger',
    title: 'This entry could not be saved',
    message: 'It is still here. If your phone is full, free up some space, then save again.',
  },
} satisfies Record<string, ComponentProps<typeof Banner>>;

const VIOLATION_TITLES: Record<LimitViolation, string> = {
  empty: 'Nothing to save yet',
  text_too_long: 'This entry is too long',
  too_many_tags: 'Too many tags',
  tag_too_long: 'That tag is too long',
  too_many_photos: 'Too many photos',
  video_too_long: 'That video is too long',
  voice_too_long: 'That voice note is too long',
  file_too_large: 'That file is too large',
};

export type Notice = keyof typeof BANNERS | { violation: LimitViolation };

interface ComposerNoticeProps {
  notice: Notice;
  onRetryCopy: () => void;
}

export function ComposerNotice({ notice, onRetryCopy }: ComposerNoticeProps): ReactNode {
  const { permissions } = useServices();
  const formatter = useFormatter();
  const banner: ComponentProps<typeof Banner> =
    typeof notice === 'string'
      ? BANNERS[notice]
      : {
          icon: CircleAlert,
          tone: 'danger',
          title: VIOLATION_TITLES[notice.violation],
          message: getViolationMessage(notice.violation, formatter),
        };
  // `Banner` announces its own errors.
  useAnnouncement(banner.tone === 'danger' ? null : banner.title);

  if (notice === 'copy_failed') {
    return <Banner {...banner} action={{ label: 'Try again', onPress: onRetryCopy }} />;
  }
  if (notice === 'camera_denied' || notice === 'library_denied' || notice === 'microphone_denied') {
    return (
      <Banner
        {...banner}
        action={{ label: 'Settings', onPress: () => void permissions.openAppSettings() }}
      />
    );
  }
  return <Banner {...banner} />;
}
