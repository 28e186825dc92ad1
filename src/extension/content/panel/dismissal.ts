import type { Overlay } from '../overlay/overlay';
import { TAP_DISTANCE } from './sheet-gestures';

/** A longer press starts a new selection. */
const TAP_DURATION_MS = 350;

/** Calls `onClose` for Escape, a tap on the page, and navigation, until `overlay` is removed. */
export function addDismissalListeners({ host, signal }: Overlay, onClose: () => void): void {
  const options = { signal, capture: true };
  let outsidePress: PointerEvent | null = null;

  function handleKeyDown(event: KeyboardEvent) {
    if (!event.isTrusted || event.key !== 'Escape') return;
    // A dialog of the page stays open.
    event.preventDefault();
    event.stopImmediatePropagation();
    onClose();
  }

  function handlePointerDown(event: PointerEvent) {
    outsidePress = event.isTrusted && !event.composedPath().includes(host) ? event : null;
  }

  function handlePointerUp(event: PointerEvent) {
    if (!event.isTrusted || !outsidePress) return;
    const { screenX, screenY, timeStamp } = outsidePress;
    const distance = Math.hypot(event.screenX - screenX, event.screenY - screenY);
    if (distance < TAP_DISTANCE && event.timeStamp - timeStamp < TAP_DURATION_MS) onClose();
  }

  window.addEventListener('keydown', handleKeyDown, options);
  window.addEventListener('pointerdown', handlePointerDown, options);
  window.addEventListener('pointerup', handlePointerUp, options);
  window.addEventListener('pagehide', onClose, options);
}
