import { router } from 'expo-router';

/** A screen opened by a link or an alert has nothing behind it, so it falls back to Start. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
