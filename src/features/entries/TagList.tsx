import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../ui/Chip';

export function TagList({ tags }: { tags: readonly string[] }): ReactNode {
  return (
    <View style={styles.tags}>
      {tags.map((tag) => (
        <Chip key={tag} label={`#${tag}`} variant="quiet" size="small" />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ tags: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 } });
