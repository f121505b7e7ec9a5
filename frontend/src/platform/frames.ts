import { AppState } from 'react-native';

/** Resolves once the next frame is drawn, or as soon as the app is left, since it then draws no more. */
export function afterPaint(): Promise<void> {
  if (AppState.currentState !== 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const leaving = AppState.addEventListener('change', finish);
    function finish(): void {
      leaving?.remove();
      resolve();
    }
    requestAnimationFrame(() => setTimeout(finish, 0));
  });
}

/** Lets the screen draw and take taps. */
export function pause(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
