import ChevronRight from 'lucide-react-native/icons/chevron-right';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlaceResult } from '../../core/search/searchPlaces';
import type { SearchTerm } from '../../core/search/searchQuery';
import { useFormatter } from '../../services/LocaleContext';
import { Icon } from '../../ui/Icon';
import { IconBadge } from '../../ui/IconBadge';
import { joinPhrases } from '../../ui/joinPhrases';
import { Touchable } from '../../ui/Touchable';
import { HighlightedText } from './HighlightedText';
import { openSearchResult } from './openSearchResult';

export function PlaceResultRow({
  place,
  terms,
}: {
  place: PlaceResult;
  terms: SearchTerm[];
}): ReactNode {
  const { formatCount, formatRelativeDay } = useFormatter();
  const locality = place.locality === place.displayName ? null : place.locality;
  const visits = joinPhrases([
    formatCount(place.visitCount, 'visit'),
    formatRelativeDay(place.day, 'date'),
  ]);

  return (
    <Touchable onPress={() => openSearchResult(place)} style={styles.row}>
      <IconBadge icon={MapPin} />
      <View style={styles.labels}>
        <HighlightedText
          variant="heading"
          numberOfLines={2}
          text={place.displayName}
          terms={terms}
        />
        <HighlightedText variant="caption" text={locality ?? ''} terms={terms}>
          {locality === null ? visits : ` · ${visits}`}
        </HighlightedText>
      </View>
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    paddingHorizontal: 16,
    paddingVertical: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
  },
  labels: { flex: 1 },
});
