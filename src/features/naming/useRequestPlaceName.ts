import { useEffect } from 'react';
import { requestPlaceName } from '../../core/places/requestPlaceName';
import { useDb } from '../../services/ServicesContext';

/** Asks for the name of the place that a screen shows, also if an import deferred its lookup. */
export function useRequestPlaceName(placeId: string | null): void {
  const db = useDb();
  useEffect(() => {
    // After a failed write the place keeps its coordinates, and its next opening asks again.
    if (placeId !== null) requestPlaceName(db, placeId).catch(() => undefined);
  }, [db, placeId]);
}
