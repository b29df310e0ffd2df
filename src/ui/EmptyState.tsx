import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconGlyph } from './Icon';
import { IconBadge, type Tone } from './IconBadge';
import { Text } from './Text';

interface EmptyStateProps {
  /** A headline, normally without a full stop. */
  title: string;
  message?: string;
  icon?: IconGlyph;
  tone?: Tone;
  /** Artwork that replaces the icon. */
  illustration?: ReactNode;
  /** Buttons. */
  children?: ReactNode;
}

/** Fills the remaining height. Put it in a scroll view where large text could overflow. */
export function EmptyState(props: EmptyStateProps): ReactNode {
  const { title, message, icon, tone, illustration, children } = props;
  return (
    <View style={styles.container}>
      {illustration ?? (icon && <IconBadge icon={icon} tone={tone} size={64} />)}
      <View style={styles.labels}>
        <Text variant="title" role="heading" isCentered>
          {title}
        </Text>
        {message !== undefined && (
          <Text color="textSecondary" isCentered>
            {message}
          </Text>
        )}
      </View>
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, padding: 24, alignItems: 'center', justifyContent: 'center', gap: 20 },
  labels: { maxWidth: 320, gap: 8 },
  actions: { minWidth: 224, maxWidth: '100%', gap: 8 },
});
