import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactNode } from 'react';
import type { EntryType } from '../../core/database/tables/entries';
import { getDraftType, type Draft } from '../../core/entries/draft';
import { listDrafts } from '../../core/entries/draftStore';
import { useDb } from '../../services/ServicesContext';
import { useJournalQuery } from '../../services/useJournalQuery';
import { Banner } from '../../ui/Banner';

const EXCERPT_LENGTH = 50;
const TYPE_DESCRIPTIONS: Record<EntryType, string> = {
  text: 'A note that was not saved',
  photo: 'Photos that were not saved',
  voice: 'A voice note that was not saved',
  video: 'A video that was not saved',
  file: 'A file that was not saved',
};

function describeDraft(draft: Draft): string {
  const characters = Array.from(draft.text.trim().replace(/\s+/g, ' '));
  const type = draft.unfinishedCapture?.type ?? getDraftType(draft);
  if (characters.length === 0) return TYPE_DESCRIPTIONS[type];
  if (characters.length <= EXCERPT_LENGTH) return `“${characters.join('')}”`;
  const lastSpaceIndex = characters.lastIndexOf(' ', EXCERPT_LENGTH);
  const endIndex = lastSpaceIndex === -1 ? EXCERPT_LENGTH : lastSpaceIndex;
  const excerpt = characters.slice(0, endIndex).join('');
  return `“${excerpt.replace(/[,.;:]+$/, '')}…”`;
}

interface UnfinishedDraftBannerProps {
  /** The draft that is open, which is not offered. */
  openDraftId?: string;
  onContinue: (draftId: string) => void;
}

/** Offers the latest draft that was neither saved nor discarded. Null when there is none. */
export function UnfinishedDraftBanner({
  openDraftId,
  onContinue,
}: UnfinishedDraftBannerProps): ReactNode {
  const db = useDb();
  const { data: draft } = useJournalQuery({
    queryKey: ['composer', 'unfinishedDraft', openDraftId],
    queryFn: async () => (await listDrafts(db)).find(({ id }) => id !== openDraftId) ?? null,
  });
  if (!draft) return null;
  return (
    <Banner
      icon={NotebookPen}
      title="Unfinished entry"
      message={describeDraft(draft)}
      action={{ label: 'Continue', onPress: () => onContinue(draft.id) }}
    />
  );
}
