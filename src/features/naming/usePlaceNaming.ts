import { useEffect, useRef } from 'react';
import { fillCountryCodes } from '../../core/places/fillCountryCodes';
import { createNamingQueue, type NamingQueue } from '../../core/places/namingQueue';
import { useDb, useServices } from '../../services/ServicesContext';
import { useOnDatabaseChange } from '../../services/useOnDatabaseChange';
import { useOnForeground } from '../../services/useOnForeground';

/** Gives places their names and countries while the app is open. Mount it once, at the root. */
export function usePlaceNaming(): void {
  const db = useDb();
  const { clock, placeNamer } = useServices();
  const queueRef = useRef<NamingQueue | null>(null);

  useEffect(() => {
    const queue = createNamingQueue({ db, clock, placeNamer });
    queueRef.current = queue;
    return () => queue.stop();
  }, [db, clock, placeNamer]);

  useOnForeground(() => {
    queueRef.current?.retry();
    return fillCountryCodes(db);
  });
  useOnDatabaseChange(() => {
    queueRef.current?.wake();
    return fillCountryCodes(db);
  });
}
