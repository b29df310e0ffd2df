import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconGlyph } from './Icon';
import { IconBadge, type Tone } from './IconBadge';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string;
  value?: string;
  icon?: IconGlyph;
  tone?: Tone;
  /** Replaces the icon badge. */
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. Pass null for none. */
  trailing?: ReactNode;
  isEmphasized?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
}

export function ListRow(props: ListRowProps): ReactNode {
  const { title, subtitle, value, icon, tone, leading, trailing, onPress, style } = props;
  const chevron = onPress && <Icon icon={ChevronRight} size={18} color="textSecondary" />;
  const content = (
    <>
      {leading ?? (icon && <IconBadge icon={icon} tone={tone} size={32} />)}
      <View style={styles.labels}>
        <View style={styles.titles}>
          <Text
            variant={props.isEmphasized ? 'heading' : 'body'}
            color={tone === 'danger' ? 'danger' : 'text'}
            style={styles.title}
          >
            {title}
          </Text>
          {subtitle !== undefined && <Text variant="caption">{subtitle}</Text>}
        </View>
        {value !== undefined && <Text color="textSecondary">{value}</Text>}
      </View>
      {trailing === undefined ? chevron : trailing}
    </>
  );

  if (!onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable disabled={props.isDisabled} onPress={() => onPress()} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingHorizontal: 16,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  // The value moves under the title when both do not fit on one line.
  labels: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
  titles: { flexGrow: 1, flexShrink: 1 },
  title: { fontSize: 16, lineHeight: 22 },
});
