import { router } from 'expo-router';

/** Leaves the current screen. A screen opened by a link can have none beneath it. */
export function navigateBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
