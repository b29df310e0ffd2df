import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Icon, type IconGlyph } from './Icon';
import type { Tone } from './IconBadge';
import { Text } from './Text';
import { useColors } from './theme';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  icon: IconGlyph;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function Banner({ icon, title, message, tone = 'accent', action }: BannerProps): ReactNode {
  const colors = useColors();
  useAnnouncement(tone === 'danger' ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <View style={[styles.banner, { backgroundColor: colors[`${tone}Container`] }]}>
      <View accessible role={tone === 'danger' ? 'alert' : undefined} style={styles.content}>
        <Icon icon={icon} color={tone} />
        <View style={styles.labels}>
          <Text variant="button">{title}</Text>
          {message !== undefined && (
            <Text variant="caption" color="text">
              {message}
            </Text>
          )}
        </View>
      </View>
      {action && <Button variant="text" size="small" {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    paddingVertical: 14,
    borderRadius: 16,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
  },
  // An action that needs more than the remaining width moves to its own line.
  content: { flexGrow: 1, flexBasis: '71%', paddingHorizontal: 14, flexDirection: 'row', gap: 12 },
  labels: { flex: 1, gap: 2 },
  action: { paddingLeft: 0, marginVertical: -6 },
});
