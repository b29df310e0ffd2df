import { router } from 'expo-router';

export function openEntryEditor(entryId: string): void {
  router.push({ pathname: '/composer', params: { entryId } });
}

export function openMediaViewer(entryId: string): void {
  router.push({ pathname: '/viewer', params: { entryId } });
}
