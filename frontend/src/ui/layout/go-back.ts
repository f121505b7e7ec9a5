import { router, type Href } from 'expo-router';

/** After a reload or a deep link nothing lies below the screen, so Back leads to its parent. */
export function goBack(parent: Href): void {
  if (router.canGoBack()) router.back();
  else router.replace(parent);
}
