import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SearchGroup } from '../../core/search/searchJournal';
import { MAX_COUNTED_MATCHES, type SearchPage } from '../../core/search/searchPage';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { MIN_TOUCH_SIZE } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { GroupHeader } from './GroupHeader';
import { GROUP_TITLES } from './groupTitles';

interface ResultGroupProps {
  group: SearchGroup;
  page: SearchPage<unknown>;
  onShowGroup: (group: SearchGroup) => void;
  children: ReactNode;
}

/** Renders nothing for a group without matches. */
export function ResultGroup({ group, page, onShowGroup, children }: ResultGroupProps): ReactNode {
  const { matchCount, results } = page;
  if (matchCount === 0) return null;

  const title = GROUP_TITLES[group];
  const count = matchCount < MAX_COUNTED_MATCHES ? `${matchCount}` : `${MAX_COUNTED_MATCHES - 1}+`;
  return (
    <View>
      <GroupHeader title={title}>
        {matchCount > results.length ? (
          <Touchable
            aria-label={`Show all ${count} ${title.toLowerCase()}`}
            onPress={() => onShowGroup(group)}
            style={styles.showAll}
          >
            <Text variant="label" color="accent">
              Show all {count}
            </Text>
            <Icon icon={ChevronRight} size={15} color="accent" />
          </Touchable>
        ) : (
          <Text variant="caption">{count}</Text>
        )}
      </GroupHeader>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  showAll: {
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: 16,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
  },
});
