import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { getCountryName } from '../../core/geo/countryNames';
import { Chip } from '../../ui/Chip';
import { useMapControlsTop } from '../map/usePanelLayout';

interface CountryFilterProps {
  countryCodes: string[];
  selectedCode: string | null;
  onSelect: (countryCode: string | null) => void;
}

export function CountryFilter({
  countryCodes,
  selectedCode,
  onSelect,
}: CountryFilterProps): ReactNode {
  const top = useMapControlsTop();
  if (countryCodes.length === 0) return null;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[styles.bar, { top }]}
      contentContainerStyle={styles.chips}
    >
      <Chip
        role="radio"
        label="All"
        accessibilityLabel="All countries"
        variant="floating"
        isSelected={selectedCode === null}
        onPress={() => onSelect(null)}
      />
      {countryCodes.map((code) => (
        <Chip
          role="radio"
          key={code}
          label={getCountryName(code)}
          variant="floating"
          isSelected={code === selectedCode}
          onPress={() => onSelect(code === selectedCode ? null : code)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { position: 'absolute', left: 0, right: 0, zIndex: 1 },
  chips: { paddingHorizontal: 16, paddingBottom: 8, gap: 8 },
});
