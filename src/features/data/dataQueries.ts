import type { UseQueryResult } from '@tanstack/react-query';
import { getJournalSummary, type JournalSummary } from '../../core/storage/journalSummary';
import { useDb } from '../../services/ServicesContext';
import { useJournalQuery } from '../../services/useJournalQuery';

export function useJournalSummaryQuery(): UseQueryResult<JournalSummary> {
  const db = useDb();
  return useJournalQuery({ queryKey: ['data', 'summary'], queryFn: () => getJournalSummary(db) });
}
