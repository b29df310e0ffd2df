import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { SearchIllustration } from './SearchIllustration';

const TITLE = 'No matches';

/** `onClearFilters` is given only while a filter is set. */
export function NoMatches({ onClearFilters }: { onClearFilters?: () => void }): ReactNode {
  useAnnouncement(TITLE);
  return (
    <View style={styles.container}>
      <EmptyState
        illustration={<SearchIllustration />}
        title={TITLE}
        message={
          onClearFilters
            ? 'Nothing in your journal fits these filters.'
            : 'Try another word, a place, a tag, or something in a photo.'
        }
      >
        {onClearFilters && (
          <Button label="Clear filters" variant="secondary" onPress={onClearFilters} />
        )}
      </EmptyState>
    </View>
  );
}

// At the top instead of centred, where the keyboard would cover it.
const styles = StyleSheet.create({ container: { paddingTop: 24 } });
