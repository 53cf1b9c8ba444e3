import {useRef, useState} from 'react';

/**
 * Returns `[runAction, isRunning]`. A call is ignored while an earlier one is running, even when
 * both taps arrive before the button has rendered as disabled.
 */
export function useExclusiveAction(action) {
  const isLocked = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction() {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    setIsRunning(true);
    try {
      await action();
    } finally {
      isLocked.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
