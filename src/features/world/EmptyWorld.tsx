import { router } from 'expo-router';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { WORLD_REGION } from '../../core/geo/mapRegion';
import { FREE_HISTORY_DAY_COUNT } from '../../core/purchase/plusGates';
import { useServices } from '../../services/ServicesContext';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { createThemedStyles, RADII, SCREEN_MARGIN } from '../../ui/theme';
import { UpsellBar } from './UpsellBar';

const MAP_INSETS = { top: 0, bottom: RADII.sheet };

export function EmptyWorld({ olderPlaceCount }: { olderPlaceCount: number }): ReactNode {
  const styles = useStyles();
  const { MapView } = useServices();
  return (
    <>
      <MapView
        isStill
        region={WORLD_REGION}
        insets={MAP_INSETS}
        accessibilityLabel="Map of the world"
        style={styles.map}
      />
      <View style={styles.panel}>
        <ScrollView alwaysBounceVertical={false}>
          {olderPlaceCount === 0 ? (
            <EmptyState
              title="No places yet"
              message="Every place where you stop appears here, and each country you visit is coloured in."
            >
              <Button
                label="Import your past"
                icon={Images}
                variant="secondary"
                onPress={() => router.navigate('/import')}
              />
            </EmptyState>
          ) : (
            <>
              <EmptyState
                title="No recent places"
                message={`Your last stop was more than ${FREE_HISTORY_DAY_COUNT} days ago.`}
              />
              <View style={styles.upsell}>
                <UpsellBar olderPlaceCount={olderPlaceCount} />
              </View>
            </>
          )}
        </ScrollView>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  map: { flex: 1, marginBottom: -RADII.sheet },
  panel: {
    maxHeight: '70%',
    paddingTop: 8,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -4px 20px ${colors.shadow}`,
  },
  upsell: { paddingHorizontal: SCREEN_MARGIN, paddingBottom: SCREEN_MARGIN },
}));
