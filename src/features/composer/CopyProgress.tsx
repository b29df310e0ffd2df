import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADII, useColors } from '../../ui/theme';

export function CopyProgress({ pendingCount }: { pendingCount: number }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.progress}>
      <ActivityIndicator aria-hidden color={useColors().textSecondary} />
      <Text color="textSecondary" aria-live="polite">
        {pendingCount > 1 ? `Adding ${pendingCount} photos…` : 'Adding to your entry…'}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  progress: {
    padding: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderRadius: RADII.photo,
    backgroundColor: colors.surfaceMuted,
  },
}));
