import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import type { ReactNode } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { useShowToast } from '../../ui/Toast';
import { Touchable } from '../../ui/Touchable';
import type { Credit } from './credits';

export function CreditSection({ title, credits }: { title: string; credits: Credit[] }): ReactNode {
  const showToast = useShowToast();
  const openLink = (url: string): void => {
    Linking.openURL(url).catch(() => showToast('No browser could open this link.'));
  };

  return (
    <Section title={title}>
      {credits.map((credit) => (
        <View
          key={credit.title}
          style={[styles.credit, credit.links.length > 0 && styles.linkedCredit]}
        >
          <Text variant="heading">{credit.title}</Text>
          <Text variant="caption">{credit.description}</Text>
          <View style={styles.links}>
            {credit.links.map(({ label, url }) => (
              <Touchable key={url} role="link" onPress={() => openLink(url)} style={styles.link}>
                <Text variant="label" color="accent" numberOfLines={1} style={styles.linkLabel}>
                  {label}
                </Text>
                <Icon icon={ArrowUpRight} size={14} color="accent" />
              </Touchable>
            ))}
          </View>
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  credit: { paddingHorizontal: 16, paddingVertical: 14, gap: 2 },
  linkedCredit: { paddingBottom: 0 },
  links: { marginTop: -4, flexDirection: 'row', flexWrap: 'wrap', columnGap: 16 },
  linkLabel: { flexShrink: 1 },
  link: {
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
});
