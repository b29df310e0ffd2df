import CloudDownload from 'lucide-react-native/icons/cloud-download';
import Map from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Radar from 'lucide-react-native/icons/radar';
import Share from 'lucide-react-native/icons/share';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import { Platform } from 'react-native';
import type { IconGlyph } from '../../ui/Icon';

/** Keep these in step with docs/privacy.md. */
export interface RequestKind {
  icon: IconGlyph;
  title: string;
  recipient: string;
  description: string;
}

const IS_IOS = Platform.OS === 'ios';

export const NAME_LOOKUP: RequestKind = {
  icon: MapPin,
  title: 'Name lookups',
  recipient: 'To our server',
  description:
    'To name a new place, the app sends that one coordinate. No time, identifier or other place goes with it, and the server keeps nothing.',
};

export const OTHER_REQUEST_KINDS: RequestKind[] = [
  {
    icon: Map,
    title: 'Maps',
    recipient: IS_IOS ? 'To Apple Maps' : 'To Google Maps',
    description: IS_IOS
      ? 'The map asks for the area that is on screen. Your pins and routes are drawn on this phone.'
      : 'The map asks for the area that is on screen. Your pins and routes are drawn on this phone. Google’s map also reports its own diagnostics, such as device details and crashes, which cannot be turned off.',
  },
  {
    icon: ShoppingBag,
    title: 'Plus',
    recipient: IS_IOS ? 'To the App Store and our server' : 'To Google Play and our server',
    description:
      'The app asks the store for the price and whether you own Plus. If you do, it sends the receipt to our server to be checked, then again about once a week.',
  },
];

/** Requests that the operating system or the user makes on the app's behalf. */
export const INDIRECT_REQUEST_KINDS: RequestKind[] = [
  {
    icon: Radar,
    title: 'Finding your location',
    recipient: IS_IOS ? 'To Apple' : 'To Google',
    description:
      'Your phone may ask about nearby Wi-Fi networks and masts, as it does for every app. Its location settings control this.',
  },
  {
    icon: CloudDownload,
    title: 'Photos and files in the cloud',
    recipient: 'From your cloud storage',
    description: 'When you add or import something that is stored online, your phone downloads it.',
  },
  {
    icon: Share,
    title: 'Exports and backups',
    recipient: 'To wherever you choose',
    description:
      'A file leaves only when you share it. Anyone who has it can read it, unless it is a backup with a password. Your phone’s own backups leave the journal out.',
  },
];
