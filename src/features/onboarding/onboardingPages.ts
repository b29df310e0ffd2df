import Archive from 'lucide-react-native/icons/archive';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bell from 'lucide-react-native/icons/bell';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Signpost from 'lucide-react-native/icons/signpost';
import Smartphone from 'lucide-react-native/icons/smartphone';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import { Platform } from 'react-native';
import type { IconGlyph } from '../../ui/Icon';

/** `settings.onboarding_step` is an index into this list. */
export const ONBOARDING_STEPS = [
  'introduction',
  'privacy',
  'location',
  'locationDenied',
  'notifications',
] as const;

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

interface Feature {
  icon: IconGlyph;
  title: string;
  description: string;
}

interface OnboardingPage {
  /** The position in the progress indicator. */
  progressIndex: number;
  previousStep: OnboardingStep | null;
  title: string;
  banner?: { icon: IconGlyph; title: string; message: string };
  features: Feature[];
}

export const PROGRESS_STEP_COUNT = 4;

const IS_ANDROID = Platform.OS === 'android';

const RECORDING_NOTICE: Feature = {
  icon: MapPin,
  title: 'A quiet notice while recording',
  description: 'It makes no sound, and shows that recording is running.',
};

export const ONBOARDING_PAGES: Record<OnboardingStep, OnboardingPage> = {
  introduction: {
    progressIndex: 0,
    previousStep: null,
    title: 'A journal that keeps itself.',
    features: [
      { icon: MapPin, title: 'No check-ins', description: 'Your stops are filed by day.' },
      {
        icon: Smartphone,
        title: 'Stays on this phone',
        description: 'No account, no sync, no ads.',
      },
      {
        icon: BatteryMedium,
        title: 'Easy on the battery',
        description: 'Starts in Low-power mode.',
      },
    ],
  },
  privacy: {
    progressIndex: 1,
    previousStep: 'introduction',
    title: 'Yours alone.',
    features: [
      {
        icon: Smartphone,
        title: 'Your journal stays here',
        description: 'Stops, notes and photos are never uploaded.',
      },
      {
        icon: Signpost,
        title: 'Place names are looked up',
        description:
          'To name a new place, its coordinate is sent on its own, with no time or identifier. You can turn this off.',
      },
      {
        icon: Archive,
        title: 'Backups are up to you',
        description:
          'The journal is left out of your phone’s backups. Export one from Settings now and then.',
      },
    ],
  },
  location: {
    progressIndex: 2,
    previousStep: 'privacy',
    title: 'Let it notice where you stop.',
    features: [
      {
        icon: SunMoon,
        title: IS_ANDROID ? 'Allow all the time' : 'Always allow',
        description: IS_ANDROID
          ? 'Choose “While using the app”, then “Allow all the time” on the next page.'
          : 'Choose “Allow While Using App”, then “Change to Always Allow”.',
      },
      {
        icon: LocateFixed,
        title: 'Keep precise location on',
        description: 'It tells a café from the street outside.',
      },
      {
        icon: CirclePause,
        title: 'Pause whenever you like',
        description: 'Turn recording off in Settings.',
      },
    ],
  },
  locationDenied: {
    progressIndex: 2,
    previousStep: 'privacy',
    title: 'You can keep it by hand.',
    banner: {
      icon: MapPinOff,
      title: 'Location is off',
      message: 'Only stops that you add are kept.',
    },
    features: [
      { icon: MapPinPlus, title: 'Add your own stops', description: 'Pick a spot on the map.' },
      {
        icon: NotebookPen,
        title: 'Everything else works',
        description: 'Write, add photos, search and export.',
      },
    ],
  },
  notifications: {
    progressIndex: 3,
    previousStep: 'location',
    title: 'A nudge, once in a while.',
    features: [
      ...(IS_ANDROID ? [RECORDING_NOTICE] : []),
      {
        icon: Bell,
        title: 'A reminder to back up',
        description: 'Only after a month of new entries without a backup.',
      },
      {
        icon: EyeOff,
        title: 'Never a place name',
        description: 'Your lock screen gives nothing away.',
      },
    ],
  },
};
