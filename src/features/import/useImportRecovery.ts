import { useEffect } from 'react';
import { recoverImports } from '../../core/import/recoverImports';
import { useDb, useServices } from '../../services/ServicesContext';

/** Mounted once at the root. Settles the imports and undos that a kill interrupted. */
export function useImportRecovery(): void {
  const db = useDb();
  const { fileStore } = useServices();
  useEffect(() => {
    // The journal is whole without recovery, and the next launch tries again.
    recoverImports({ db, fileStore }).catch(() => undefined);
  }, [db, fileStore]);
}
