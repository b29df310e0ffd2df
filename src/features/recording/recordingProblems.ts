import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Locate from 'lucide-react-native/icons/locate';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { RecordingProblem } from '../../core/tracking/recordingStatus';
import type { IconGlyph } from '../../ui/Icon';

export type SystemProblem = Exclude<RecordingProblem, 'off'>;

interface ProblemSummary {
  icon: IconGlyph;
  title: string;
  message: string;
  actionLabel: string;
}

export const PROBLEM_SUMMARIES: Record<RecordingProblem, ProblemSummary> = {
  off: {
    icon: CirclePause,
    title: 'Recording is off',
    message: 'You can still add stops by hand.',
    actionLabel: 'Turn on',
  },
  servicesDisabled: {
    icon: MapPinOff,
    title: 'Your phone’s location is off',
    message: 'You can still add stops by hand.',
    actionLabel: 'Turn on',
  },
  denied: {
    icon: MapPinOff,
    title: 'Location is off',
    message: 'You can still add stops by hand.',
    actionLabel: 'Turn on',
  },
  approximate: {
    icon: Locate,
    title: 'Location is approximate',
    message: 'Stops need your precise location.',
    actionLabel: 'Change',
  },
  whileUsing: {
    icon: Smartphone,
    title: 'Recording only while open',
    message: 'Stops are missed when you leave the app.',
    actionLabel: 'Change',
  },
  silent: {
    icon: BatteryWarning,
    title: 'No location for over a day',
    message: 'Your phone may be holding recording back.',
    actionLabel: 'Check',
  },
};

interface ProblemHelp {
  title: string;
  reason: string;
  /** What to do after "Open Settings". */
  steps: Record<'ios' | 'android', string[]>;
}

const ALWAYS_STEPS = {
  ios: ['Tap Location.', 'Choose Always.'],
  android: ['Tap Permissions, then Location.', 'Choose Allow all the time.'],
};

export const PROBLEM_HELP: Record<SystemProblem, ProblemHelp> = {
  servicesDisabled: {
    title: 'Turn on your phone’s location',
    reason: 'Location is switched off for every app, so no stops can be noticed.',
    steps: {
      ios: [
        'Go back to the first page of Settings.',
        'Tap Privacy & Security, then Location Services.',
        'Turn on Location Services.',
      ],
      android: ['Turn on Use location.'],
    },
  },
  denied: {
    title: 'Allow location',
    reason: 'With your location, stops add themselves. Your timeline stays on this phone.',
    steps: ALWAYS_STEPS,
  },
  approximate: {
    title: 'Allow precise location',
    reason:
      'An approximate location can be kilometres out, which cannot tell one place from the next.',
    steps: {
      ios: ['Tap Location.', 'Turn on Precise Location.'],
      android: ['Tap Permissions, then Location.', 'Turn on Use precise location.'],
    },
  },
  whileUsing: {
    title: 'Record while the app is closed',
    reason:
      'Most stops happen with your phone in your pocket. To notice them, the journal needs your location at all times.',
    steps: ALWAYS_STEPS,
  },
  silent: {
    title: 'Keep recording running',
    reason:
      'Location is allowed, but none has arrived for over a day. Battery saving can cause this.',
    steps: {
      ios: ['Turn on Background App Refresh.', 'Check that Location is set to Always.'],
      android: ['Tap Battery.', 'Choose Unrestricted.'],
    },
  },
};
