import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '../../ui/Icon';
import { joinPhrases } from '../../ui/joinPhrases';
import { Text } from '../../ui/Text';
import { Touchable } from '../../ui/Touchable';
import { Thumbnail } from '../entries/Thumbnail';

interface MapListRowProps {
  title: string;
  /** Joined into one line. Null parts are left out. */
  details: (string | null)[];
  leading?: ReactNode;
  thumbnailPath?: string | null;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A stop, a place or a visit in the list that accompanies a map. */
export function MapListRow(props: MapListRowProps): ReactNode {
  const { title, leading, thumbnailPath = null, onPress, style } = props;
  const details = props.details.filter((part) => part !== null);
  return (
    <Touchable
      aria-label={[title, ...details].join(', ')}
      onPress={() => onPress()}
      style={[styles.row, style]}
    >
      {leading}
      <View style={styles.labels}>
        <Text variant="heading" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption">{joinPhrases(details)}</Text>
      </View>
      {thumbnailPath !== null && <Thumbnail path={thumbnailPath} style={styles.thumbnail} />}
      <Icon icon={ChevronRight} size={18} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 62, paddingVertical: 10, flexDirection: 'row', alignItems: 'center', gap: 12 },
  labels: { flex: 1 },
  thumbnail: { width: 42, height: 42, borderRadius: 10 },
});
