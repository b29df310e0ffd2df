import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { StopDetail } from '../../core/stops/loadStopDetail';
import type { Stop } from '../../core/stops/stop';
import { useFormatter } from '../../services/LocaleContext';
import { Chip } from '../../ui/Chip';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createThemedStyles, MIN_TOUCH_SIZE, RADII, SCREEN_MARGIN } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { useHeadlineVariant } from '../../ui/useHeadlineVariant';
import { StopMap } from '../map/StopMap';
import { formatLocality } from '../world/formatLocality';
import type { StopSheetName } from './stopSheet';
import { StopTimesCard } from './StopTimesCard';

const PENCIL_SIZE = 18;
const PENCIL_GAP = 10;

interface StopHeaderProps {
  detail: StopDetail;
  /** The height of the map above the panel. */
  mapHeight: number;
  onOpenSheet: (name: StopSheetName) => void;
}

/** Omits the part of the address that serves as the stop's name. */
function formatAddress({ displayName, street, locality, countryCode }: Stop): string {
  const region = formatLocality({
    locality: locality === displayName ? null : locality,
    countryCode,
  });
  return [street, region].filter((part) => part !== null && part !== displayName).join(', ');
}

export function StopHeader({ detail, mapHeight, onOpenSheet }: StopHeaderProps): ReactNode {
  const { stop, visitCount } = detail;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const formatter = useFormatter();
  const nameVariant = useHeadlineVariant(stop.displayName, PENCIL_SIZE + PENCIL_GAP);
  const hasName = (stop.placeName ?? stop.street ?? stop.locality) !== null;
  const details = [formatAddress(stop), !hasName && 'No name yet'].filter(Boolean).join(' · ');

  return (
    <View>
      <StopMap
        coordinate={stop.coordinate}
        topInset={insets.top}
        bottomInset={RADII.sheet}
        style={{ height: mapHeight + RADII.sheet }}
      />
      <View style={styles.panel}>
        <View style={styles.dayRow}>
          <Text variant="overline" style={styles.shrinkable}>
            {formatter.formatDay(stop.day, 'long')}
          </Text>
          <Chip
            label={formatter.formatCount(visitCount, 'visit')}
            variant="accent"
            size="small"
            trailingIcon={ChevronRight}
            onPress={() =>
              router.navigate({ pathname: '/place/[id]', params: { id: stop.placeId } })
            }
          />
        </View>
        <Touchable
          aria-label={`${stop.displayName}, rename`}
          onPress={() => onOpenSheet('rename')}
          style={styles.nameRow}
        >
          <Text variant={nameVariant} style={styles.shrinkable}>
            {stop.displayName}
          </Text>
          <Icon icon={Pencil} size={PENCIL_SIZE} color="textSecondary" />
        </Touchable>
        {details !== '' && <Text color="textSecondary">{details}</Text>}
        <View style={styles.times}>
          <StopTimesCard stop={stop} onPress={() => onOpenSheet('times')} />
        </View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    marginTop: -RADII.sheet,
    paddingTop: 10,
    paddingHorizontal: SCREEN_MARGIN,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  dayRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 12 },
  nameRow: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: PENCIL_GAP,
  },
  shrinkable: { flexShrink: 1 },
  times: { paddingTop: 16, paddingBottom: 4 },
}));
