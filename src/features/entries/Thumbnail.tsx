import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { toStorePath } from '../../core/files/paths';
import { useServices } from '../../services/ServicesContext';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADII } from '../../ui/theme';

interface ThumbnailProps {
  /** A `thumbnail_path`. Null or a missing file shows a placeholder. */
  path: string | null;
  /** Shown in the placeholder, where the size allows. */
  missingLabel?: string;
  /** Sets the size. */
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the control around it carries the accessibility label. */
export function Thumbnail({ path, missingLabel, style }: ThumbnailProps): ReactNode {
  const styles = useStyles();
  const { fileStore } = useServices();
  // A list recycles this component, so the failure is stored with its path.
  const [failedPath, setFailedPath] = useState<string | null>(null);

  return (
    <View style={[styles.frame, style]}>
      {path === null || path === failedPath ? (
        <>
          <Icon icon={ImageOff} color="textSecondary" />
          {missingLabel !== undefined && (
            <Text variant="caption" isCentered numberOfLines={2}>
              {missingLabel}
            </Text>
          )}
        </>
      ) : (
        <Image
          testID="thumbnail-image"
          source={{ uri: fileStore.getUri(toStorePath(path)) }}
          accessibilityLabel=""
          recyclingKey={path}
          // The disk cache would keep a copy after the entry is deleted.
          cachePolicy="memory"
          contentFit="cover"
          onError={() => setFailedPath(path)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    overflow: 'hidden',
    borderRadius: RADII.photo,
    backgroundColor: colors.surfaceMuted,
  },
}));
