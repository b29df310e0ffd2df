import { router } from 'expo-router';

/** Replaces Add stop, so that closing the stop returns to the screen that opened Add stop. */
export function openAddedStop(stopId: string): void {
  router.replace({ pathname: '/stop/[id]', params: { id: stopId } });
}
