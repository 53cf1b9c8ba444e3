import {useEffect, useState} from 'react';

// Longer than a camera loses a code while it refocuses, shorter than a change of passenger.
const OUT_OF_VIEW_TIMEOUT_MS = 2_000;

/**
 * Returns a handler for the scanner, which reports a code on every frame. It calls `onScan` once
 * each time a code enters the view. A code that enters while `isPaused` waits until the pause ends.
 */
export function useScanFilter({isPaused, onScan}) {
  const [timersByCode] = useState(() => new Map());

  useEffect(
    () => () => timersByCode.forEach(timer => clearTimeout(timer)),
    [timersByCode],
  );

  return function handleFrame(code) {
    const isNew = !timersByCode.has(code);
    if (isNew && isPaused) {
      return;
    }
    clearTimeout(timersByCode.get(code));
    timersByCode.set(
      code,
      setTimeout(() => timersByCode.delete(code), OUT_OF_VIEW_TIMEOUT_MS),
    );
    if (isNew) {
      onScan(code);
    }
  };
}
