import type { Patch } from './tap-shield';

/** Sheets and dialogs are drawn outside the app's root in a browser, so the shield is too. */
export function raiseShield({ left, top, width, height }: Patch, ms: number): void {
  const shield = document.createElement('div');
  shield.style.cssText = `position: fixed; z-index: 10000; cursor: pointer; touch-action: manipulation;
    left: ${left - scrollX}px; top: ${top - scrollY}px; width: ${width}px; height: ${height}px`;
  // A press would take the focus from a field that the first tap opened.
  shield.onmousedown = (event) => event.preventDefault();
  shield.onwheel = () => shield.remove();
  document.body.append(shield);
  setTimeout(() => shield.remove(), ms);
}

export function TapShield(): null {
  return null;
}
