import { router } from 'expo-router';

export function openEntryEditor(entryId: string): void {
  router.navigate({ pathname: '/composer', params: { entryId } });
}

export function openMediaViewer(entryId: string): void {
  router.navigate({ pathname: '/viewer', params: { entryId } });
}
