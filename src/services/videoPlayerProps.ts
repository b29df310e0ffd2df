import type { StyleProp, ViewStyle } from 'react-native';

/** The player starts when it mounts, shows its own controls, and stops when it unmounts. */
export interface VideoPlayerProps {
  uri: string;
  onError: () => void;
  style?: StyleProp<ViewStyle>;
}
