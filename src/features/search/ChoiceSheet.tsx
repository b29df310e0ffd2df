import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { highlightMatches } from '../../core/search/highlightMatches';
import { parseSearchTerms } from '../../core/search/searchQuery';
import { useServices } from '../../services/ServicesContext';
import { Chip } from '../../ui/Chip';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';

interface Choice {
  value: string;
  label: string;
}

interface ChoiceListProps {
  choices: Choice[];
  selectedValue: string | null;
  /** The label of the choice that removes the filter. */
  anyLabel: string;
  emptyMessage: string;
  onSelect: (value: string | null) => void;
}

interface ChoiceSheetProps extends ChoiceListProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
}

/** Longer lists are cut to this length and get a field that narrows them. */
const MAX_VISIBLE_CHOICE_COUNT = 30;

function filterChoices(choices: Choice[], text: string): Choice[] {
  const terms = parseSearchTerms(text);
  return choices.filter(({ label }) =>
    terms.every((term) => highlightMatches(label, [term]).some(({ isMatch }) => isMatch)),
  );
}

function ChoiceList({
  choices,
  selectedValue,
  anyLabel,
  emptyMessage,
  onSelect,
}: ChoiceListProps): ReactNode {
  const [text, setText] = useState('');
  const matchingChoices = filterChoices(choices, text);
  const hiddenCount = matchingChoices.length - MAX_VISIBLE_CHOICE_COUNT;

  return (
    <>
      {choices.length === 0 && <Text color="textSecondary">{emptyMessage}</Text>}
      {choices.length > MAX_VISIBLE_CHOICE_COUNT && (
        <TextField
          label="Find"
          value={text}
          onChangeText={setText}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <View style={styles.choices}>
        <Chip
          role="radio"
          label={anyLabel}
          isSelected={selectedValue === null}
          onPress={() => onSelect(null)}
        />
        {matchingChoices.slice(0, MAX_VISIBLE_CHOICE_COUNT).map(({ value, label }) => (
          <Chip
            role="radio"
            key={value}
            label={label}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
      {hiddenCount > 0 && <Text variant="caption">Type to find {hiddenCount} more.</Text>}
    </>
  );
}

export function ChoiceSheet({
  isVisible,
  title,
  onClose,
  onSelect,
  ...listProps
}: ChoiceSheetProps): ReactNode {
  const { haptics } = useServices();
  return (
    <Sheet isVisible={isVisible} title={title} onClose={onClose}>
      <ChoiceList
        {...listProps}
        onSelect={(value) => {
          haptics.playSelection();
          onSelect(value);
          onClose();
        }}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  choices: { paddingVertical: 8, flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
