import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconGlyph } from '../../ui/Icon';
import { IconBadge } from '../../ui/IconBadge';
import { Text } from '../../ui/Text';
import { createThemedStyles, RADII } from '../../ui/theme';

interface MediaRowProps {
  icon: IconGlyph;
  title: string;
  subtitle: string;
  /** Greys the row out, for a file that cannot be opened. */
  isUnavailable?: boolean;
}

export function MediaRow({
  icon,
  title,
  subtitle,
  isUnavailable = false,
}: MediaRowProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.row, isUnavailable && styles.unavailableRow]}>
      {isUnavailable ? (
        <View style={styles.plainIcon}>
          <Icon icon={icon} color="textSecondary" />
        </View>
      ) : (
        <IconBadge icon={icon} size={40} />
      )}
      <View style={styles.labels}>
        <Text variant="button" numberOfLines={1} ellipsizeMode="middle">
          {title}
        </Text>
        <Text variant="caption">{subtitle}</Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    padding: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    borderWidth: 1,
    borderRadius: RADII.photo,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  unavailableRow: { borderColor: colors.surfaceMuted, backgroundColor: colors.surfaceMuted },
  plainIcon: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center' },
  labels: { flex: 1 },
}));
