import {useEffect, useState} from 'react';
import {SECOND_MS} from '@domain/time/durations';
import {useServices} from '../services/context';
import {useScreenVisible} from './useScreenVisible';

/**
 * Returns the current time, updated every `intervalMs` while the screen is
 * visible.
 */
export function useNow(intervalMs = 30 * SECOND_MS) {
  const {now} = useServices();
  const screenVisible = useScreenVisible();
  const [time, setTime] = useState(now);

  useEffect(() => {
    if (!screenVisible) {
      return undefined;
    }
    // Reusing a recent value avoids a second render on mount.
    const updateTime = () =>
      setTime(previousTime =>
        Math.abs(now().getTime() - previousTime.getTime()) < intervalMs / 2
          ? previousTime
          : now(),
      );
    updateTime();
    const timer = setInterval(updateTime, intervalMs);
    return () => clearInterval(timer);
  }, [screenVisible, now, intervalMs]);

  return time;
}
