import { router } from 'expo-router';

/** A screen opened by a link or a reminder has no history, so Home takes its place. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export function openPaywall(): void {
  router.navigate('/paywall');
}
