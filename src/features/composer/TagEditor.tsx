import { useQuery } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import Tag from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import type { Draft } from '../../core/entries/draft';
import { listTagNames } from '../../core/entries/entryQueries';
import { mergeTags, splitTagInput, suggestTags } from '../../core/entries/tags';
import { useDb } from '../../services/ServicesContext';
import { Chip } from '../../ui/Chip';
import { ErrorText } from '../../ui/ErrorText';
import { Icon } from '../../ui/Icon';
import { MAX_FONT_SCALE } from '../../ui/Text';
import { createThemedStyles, FONTS, MIN_TOUCH_SIZE, useColors } from '../../ui/theme';

type TagFields = Pick<Draft, 'tags' | 'tagInput'>;

interface TagEditorProps extends TagFields {
  error: string | null;
  onChange: (fields: TagFields) => void;
}

const MAX_SUGGESTION_COUNT = 5;

export function TagEditor({ tags, tagInput, error, onChange }: TagEditorProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const db = useDb();
  // Suggestions stay after a blur, which can arrive before the tap on one of them.
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  const knownTagsQuery = useQuery({
    queryKey: ['composer', 'knownTags'],
    queryFn: () => listTagNames(db),
    enabled: hasBeenFocused,
    staleTime: 'static',
    gcTime: 0,
  });
  const suggestions = suggestTags(knownTagsQuery.data ?? [], tags, tagInput).slice(
    0,
    MAX_SUGGESTION_COUNT,
  );
  const addTags = (input: string): void => onChange({ tags: mergeTags(tags, input), tagInput: '' });

  return (
    <View>
      <View style={styles.row}>
        {tags.length === 0 && <Icon icon={Tag} size={16} color="textSecondary" />}
        {tags.map((tag) => (
          <Chip
            key={tag}
            label={`#${tag}`}
            accessibilityLabel={`Remove tag ${tag}`}
            variant="accent"
            trailingIcon={X}
            onPress={() => onChange({ tags: tags.filter((other) => other !== tag), tagInput })}
          />
        ))}
        <TextInput
          aria-label="Tags"
          accessibilityHint="Separate tags with commas"
          placeholder="Add tags"
          value={tagInput}
          autoCapitalize="none"
          autoComplete="off"
          returnKeyType="done"
          submitBehavior={tagInput === '' ? 'blurAndSubmit' : 'submit'}
          onFocus={() => setHasBeenFocused(true)}
          onChangeText={(input) => onChange(splitTagInput(tags, input))}
          onSubmitEditing={() => addTags(tagInput)}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.input}
        />
      </View>
      {error !== null && <ErrorText message={error} />}
      <View style={styles.row}>
        {suggestions.map((tag) => (
          <Chip
            key={tag}
            label={tag}
            accessibilityLabel={`Add tag ${tag}`}
            variant="quiet"
            icon={Plus}
            onPress={() => addTags(tag)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  input: {
    flexGrow: 1,
    width: 96,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: 2,
    color: colors.text,
    fontFamily: FONTS.sans,
    fontSize: 15,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
