import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { createThemedStyles, RADII } from './theme';
import { Touchable } from './Touchable';

interface RadioCardProps {
  /** Shown above the title. */
  label?: string;
  title: string;
  subtitle: string;
  isSelected: boolean;
  onSelect: () => void;
}

export function RadioCard(props: RadioCardProps): ReactNode {
  const { label, title, subtitle, isSelected, onSelect } = props;
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onSelect()}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <View style={styles.labels}>
        {label !== undefined && (
          <Text variant="label" color="textSecondary">
            {label}
          </Text>
        )}
        <Text variant="heading">{title}</Text>
        <Text variant="caption">{subtitle}</Text>
      </View>
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        color={isSelected ? 'accent' : 'textSecondary'}
        size={24}
      />
    </Touchable>
  );
}

export function RadioCardGroup(props: { label: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.group}>
      {props.children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: 8 },
  card: {
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADII.card,
    borderWidth: 1.5,
    borderColor: colors.border,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  selectedCard: { borderColor: colors.accent, backgroundColor: colors.accentContainer },
  labels: { flex: 1, gap: 2 },
}));
