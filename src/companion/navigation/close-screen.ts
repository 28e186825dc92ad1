import { router } from 'expo-router';

/** Returns to the previous screen, or to Setup when a link opened the only one. */
export function closeScreen(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/setup');
}
