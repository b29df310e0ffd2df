import { useMutation } from '@tanstack/react-query';
import { usePreventRemove } from 'expo-router';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { deleteEntry } from '../../core/entries/deleteEntries';
import type { DraftSession } from '../../core/entries/draftSession';
import { useServices } from '../../services/ServicesContext';
import { navigateBack } from '../../ui/navigateBack';
import { usePlusGate } from '../purchase/usePlusGate';
import type { Notice } from './ComposerNotice';

type Confirmation = 'discard' | 'delete' | null;

interface ComposerExit {
  confirmation: Confirmation;
  setConfirmation(confirmation: Confirmation): void;
  isSaving: boolean;
  saveEntry(): void;
  discardDraft(): void;
  deleteEditedEntry(): void;
}

interface ComposerExitOptions {
  session: DraftSession;
  /** True when leaving would lose something, so that it needs a confirmation. */
  hasUnsavedWork: boolean;
  showNotice: (notice: Notice) => void;
}

/** The three ways to leave the composer: save, discard and delete. */
export function useComposerExit({
  session,
  hasUnsavedWork,
  showNotice,
}: ComposerExitOptions): ComposerExit {
  const { database, haptics } = useServices();
  const { requirePlus } = usePlusGate();
  const [confirmation, setConfirmationState] = useState<Confirmation>(null);
  const [isLeaving, setIsLeaving] = useState(false);

  function setConfirmation(nextConfirmation: Confirmation): void {
    Keyboard.dismiss();
    setConfirmationState(nextConfirmation);
  }

  // This covers Cancel, the Android back button and the iOS swipe.
  const disablePrevention = usePreventRemove(hasUnsavedWork && !isLeaving, () =>
    setConfirmation('discard'),
  );

  function leaveComposer(): void {
    setConfirmation(null);
    setIsLeaving(true);
    disablePrevention();
    navigateBack();
  }

  const saveMutation = useMutation({
    mutationFn: () => session.save(),
    onSuccess(result): void {
      if (result.status === 'plus_required') return requirePlus(() => saveMutation.mutate());
      if (result.status === 'invalid') {
        return showNotice({ violation: result.violations[0] ?? 'empty' });
      }
      haptics.playSuccess();
      leaveComposer();
    },
    onError() {
      // After a double tap, the second save finds the draft closed by the first.
      if (!session.isClosed()) showNotice('save_failed');
    },
  });
  const discardMutation = useMutation({
    mutationFn: () => session.discard(),
    onSuccess: leaveComposer,
  });
  const deleteMutation = useMutation({
    async mutationFn() {
      for (const entryId of session.getDraft().editedEntryIds) {
        await deleteEntry(database.db, entryId);
      }
      await session.discard();
    },
    onSuccess: leaveComposer,
  });

  return {
    confirmation,
    setConfirmation,
    isSaving: saveMutation.isPending,
    saveEntry: () => saveMutation.mutate(),
    discardDraft: () => discardMutation.mutate(),
    deleteEditedEntry: () => deleteMutation.mutate(),
  };
}
