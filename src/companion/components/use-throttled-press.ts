import { useRef } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** Returns `onPress` throttled, so that a double tap opens one sheet and counts one lookup. */
export function useThrottledPress(onPress: () => void): () => void {
  const lastPressTime = useRef(-Infinity);
  return () => {
    const time = performance.now();
    if (time - lastPressTime.current < DOUBLE_TAP_INTERVAL_MS) return;
    lastPressTime.current = time;
    onPress();
  };
}
