import { useEffect, useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import type { Draft } from '../../core/entries/draft';
import { createDraftSession, type DraftSession } from '../../core/entries/draftSession';
import type { OpenedDraft } from '../../core/entries/openDraft';
import { useServices } from '../../services/ServicesContext';

export function useDraftSession(openedDraft: OpenedDraft): { session: DraftSession; draft: Draft } {
  const { database, clock } = useServices();
  const [session] = useState(() => createDraftSession({ db: database.db, clock }, openedDraft));
  const draft = useSyncExternalStore(session.subscribe, session.getDraft);

  useEffect(() => {
    // Timers do not run in the background, where the OS can end the process.
    const subscription = AppState.addEventListener('change', () => void session.flush());
    return () => {
      subscription.remove();
      void session.flush();
    };
  }, [session]);
  return { session, draft };
}
