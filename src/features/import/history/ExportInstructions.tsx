import { useState, type ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { PaddedCard } from '../../../ui/PaddedCard';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { createThemedStyles, RADII } from '../../../ui/theme';

type Source = 'ios' | 'android' | 'other';

const SOURCE_OPTIONS: { value: Source; label: string }[] = [
  { value: 'ios', label: 'iPhone' },
  { value: 'android', label: 'Android' },
  { value: 'other', label: 'Other' },
];

const INSTRUCTIONS: Record<Source, { heading: string; steps: string[] }> = {
  ios: {
    heading: 'Export from Google Maps',
    steps: [
      'In Google Maps, tap your profile picture, then Your Timeline.',
      'Open the menu, then Location and privacy settings.',
      'Tap Export Timeline data and save it to Files.',
    ],
  },
  android: {
    heading: 'Export from Google Maps',
    steps: [
      'Open the phone’s Settings, then Location.',
      'Tap Location services, then Timeline.',
      'Tap Export Timeline data and save it to Downloads.',
    ],
  },
  other: {
    heading: 'Google Takeout or GPX',
    steps: [
      'Unpack a Takeout archive from 2024 or earlier, or export GPX from another app.',
      'Copy the files to this phone. In Takeout, these are Records.json and the monthly files, which have place names.',
      'Choose them all at once.',
    ],
  },
};

export function ExportInstructions(): ReactNode {
  const styles = useStyles();
  const [source, setSource] = useState<Source>(Platform.OS === 'android' ? 'android' : 'ios');
  const { heading, steps } = INSTRUCTIONS[source];
  return (
    <PaddedCard>
      <SegmentedControl
        label="Where your history is"
        options={SOURCE_OPTIONS}
        value={source}
        onChange={setSource}
      />
      <Text variant="heading" role="heading">
        {heading}
      </Text>
      {steps.map((step, index) => (
        <View key={step} accessible style={styles.step}>
          <View style={styles.number}>
            <Text variant="label" color="accent">
              {index + 1}
            </Text>
          </View>
          <Text style={styles.label}>{step}</Text>
        </View>
      ))}
    </PaddedCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  number: {
    minWidth: 26,
    minHeight: 26,
    borderRadius: RADII.full,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.accentContainer,
  },
  label: { flex: 1, marginTop: 2 },
}));
