import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { deleteAllData } from '../../core/storage/deleteAllData';
import { useServices } from '../../services/ServicesContext';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { FormScreen } from '../../ui/FormScreen';
import { ListRow } from '../../ui/ListRow';
import { navigateBack } from '../../ui/navigateBack';
import { Section } from '../../ui/Section';
import { TextField } from '../../ui/TextField';
import { useShowToast } from '../../ui/Toast';
import { useJournalSummaryQuery } from './dataQueries';
import { JournalSummaryCard } from './JournalSummaryCard';
import { useClearCachedQueries } from './useClearCachedQueries';

const CONFIRMATION_WORD = 'DELETE';

export function DeleteAllScreen(): ReactNode {
  const services = useServices();
  const showToast = useShowToast();
  const clearCachedQueries = useClearCachedQueries();
  const summaryQuery = useJournalSummaryQuery();
  const [typedText, setTypedText] = useState('');
  const deletion = useMutation({
    mutationFn: () => deleteAllData(services),
    onSuccess: () => showToast('Your journal has been deleted.'),
    onError: () => showToast('Not everything could be deleted.'),
    onSettled: clearCachedQueries,
  });

  function startDeletion(): void {
    Keyboard.dismiss();
    // A callback of `mutate` does not run if the user has already left the screen.
    deletion.mutate(undefined, { onSuccess: navigateBack });
  }

  return (
    <FormScreen
      title="Delete all data"
      description="Every stop, route, note, photo, recording and file in your journal is erased from this phone. This cannot be undone."
      footer={
        <>
          <TextField
            label={`Type ${CONFIRMATION_WORD} to confirm`}
            autoCapitalize="characters"
            autoCorrect={false}
            autoComplete="off"
            returnKeyType="done"
            editable={!deletion.isPending}
            value={typedText}
            onChangeText={setTypedText}
          />
          <Button
            label="Delete everything"
            variant="danger"
            isDisabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
            isBusy={deletion.isPending}
            onPress={startDeletion}
          />
        </>
      }
    >
      {deletion.isError && (
        <Banner
          icon={CircleAlert}
          tone="danger"
          title="Some of your journal is still on this phone"
          message="Try again. If the phone is full, free up a little space first."
        />
      )}
      {summaryQuery.data && (
        <JournalSummaryCard title="What will be deleted" summary={summaryQuery.data} />
      )}
      <Section footnote="Your settings, Plus, your photo library and backups saved elsewhere stay. Recording carries on unless you turn it off.">
        <ListRow
          icon={Archive}
          title="Export a backup first"
          isDisabled={deletion.isPending}
          onPress={() => router.navigate('/backup')}
        />
      </Section>
    </FormScreen>
  );
}
