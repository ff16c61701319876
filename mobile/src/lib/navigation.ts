import { router, type Href } from 'expo-router';

/** A screen opened from a link or a reload has nothing behind it. */
export function goBack(fallback: Href = '/'): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
