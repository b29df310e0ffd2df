import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { Db } from '../../core/database/database';
import type { StopEditResult } from '../../core/stops/stopEdit';
import { useFormatter } from '../../services/LocaleContext';
import { useDb, useServices } from '../../services/ServicesContext';
import { describeRefusal } from './describeRefusal';

const FAILURE_MESSAGE = 'This could not be saved, and nothing has changed. Try again.';

type Edit = (db: Db, nowMs: number) => Promise<StopEditResult>;

interface StopEdit {
  submit(edit: Edit): void;
  clearError(): void;
  isPending: boolean;
  /** Why the last edit was refused or failed, in the user's words. */
  errorMessage: string | null;
}

/** Runs an edit from `core/stops` for a form that shows the error itself. */
export function useStopEdit(onSaved: (stopId: string) => void): StopEdit {
  const db = useDb();
  const { clock, haptics } = useServices();
  const formatter = useFormatter();
  // A second tap can arrive before `isPending` has rendered.
  const isSubmittingRef = useRef(false);
  const { mutate, reset, data, isPending, isError } = useMutation({
    mutationFn: (edit: Edit) => edit(db, clock.getNowMs()),
    onSuccess(result) {
      if (result.status !== 'saved') return;
      haptics.playSuccess();
      onSaved(result.stopId);
    },
    // Replaces the default toast, which a sheet can cover.
    onError: () => undefined,
    onSettled() {
      isSubmittingRef.current = false;
    },
  });

  const refusalMessage = data?.status === 'refused' ? describeRefusal(data, formatter) : null;
  return {
    submit(edit) {
      if (isSubmittingRef.current) return;
      isSubmittingRef.current = true;
      mutate(edit);
    },
    clearError: reset,
    isPending,
    errorMessage: isError ? FAILURE_MESSAGE : refusalMessage,
  };
}
