import { router } from 'expo-router';

/** Falls back to the root route, because a deep link has no history. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
