import { useMutation } from '@tanstack/react-query';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { deleteEntry } from '../../core/entries/deleteEntries';
import type { Entry } from '../../core/entries/entry';
import { useFormatter } from '../../services/LocaleContext';
import { useDb } from '../../services/ServicesContext';
import { ActionSheet } from '../../ui/ActionSheet';
import { DeleteEntrySheet } from './DeleteEntrySheet';
import { openEntryEditor } from './entryNavigation';

interface MenuState {
  entry: Entry;
  step: 'actions' | 'confirmation' | 'closed';
}

/** The edit and delete actions of an entry. The caller renders `menuSheets`. */
export function useEntryMenu(): { openMenu: (entry: Entry) => void; menuSheets: ReactNode } {
  const db = useDb();
  const { formatTime } = useFormatter();
  const [menu, setMenu] = useState<MenuState | null>(null);
  const deleteMutation = useMutation({ mutationFn: (entryId: string) => deleteEntry(db, entryId) });
  const openMenu = (entry: Entry): void => setMenu({ entry, step: 'actions' });
  if (menu === null) return { openMenu, menuSheets: null };

  const { entry, step } = menu;
  const closeMenu = (): void => setMenu({ entry, step: 'closed' });
  const menuSheets = (
    <>
      <ActionSheet
        isVisible={step === 'actions'}
        title={`Entry at ${formatTime(entry.time)}`}
        actions={[
          { label: 'Edit entry', icon: Pencil, onPress: () => openEntryEditor(entry.id) },
          {
            label: 'Delete entry',
            icon: Trash,
            isDestructive: true,
            onPress: () => setMenu({ entry, step: 'confirmation' }),
          },
        ]}
        onClose={closeMenu}
      />
      <DeleteEntrySheet
        isVisible={step === 'confirmation'}
        type={entry.type}
        onConfirm={() => {
          closeMenu();
          deleteMutation.mutate(entry.id);
        }}
        onCancel={closeMenu}
      />
    </>
  );
  return { openMenu, menuSheets };
}
