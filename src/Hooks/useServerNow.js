import {useEffect, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectClockOffsetMs} from '../Reducers/settingsSlice';

/** Returns the server's time in epoch milliseconds, and re-renders every `intervalMs`. */
export function useServerNow(intervalMs = 15_000) {
  const clockOffsetMs = useSelector(selectClockOffsetMs);
  const [deviceTime, setDeviceTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setDeviceTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return deviceTime + clockOffsetMs;
}
