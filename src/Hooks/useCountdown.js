import {useServerNow} from './useServerNow';

/** Returns the whole seconds until a server time, down to 0. It re-renders every second. */
export function useCountdown(deadline) {
  const now = useServerNow(1_000);
  return Math.max(0, Math.ceil((new Date(deadline) - now) / 1_000));
}
