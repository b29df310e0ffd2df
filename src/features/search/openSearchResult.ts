import { router } from 'expo-router';
import { Keyboard } from 'react-native';

/** Opens Stop detail, at the entry if there is one. An entry without a stop opens its day in Log. */
export function openSearchResult({
  stopId,
  day,
  entryId,
}: {
  stopId: string | null;
  day: string;
  entryId?: string;
}): void {
  Keyboard.dismiss();
  if (stopId === null) router.navigate({ pathname: '/', params: { day, entryId } });
  else router.navigate({ pathname: '/stop/[id]', params: { id: stopId, entryId } });
}
