import dayjs from 'dayjs';
import {useEffect, useState} from 'react';

const TICK_INTERVAL_MS = 1000;

/** Reads the clock on each tick, because timers stop while the app is in the background. */
export const useCountdown = (durationSeconds: number) => {
  const [startTime, setStartTime] = useState(Date.now);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const isRunning = elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (isRunning) {
      const interval = setInterval(
        () => setElapsedSeconds(dayjs().diff(startTime, 'second')),
        TICK_INTERVAL_MS,
      );
      return () => clearInterval(interval);
    }
  }, [isRunning, startTime]);

  return {
    remainingSeconds: Math.max(0, durationSeconds - elapsedSeconds),
    restartCountdown: () => {
      setStartTime(Date.now());
      setElapsedSeconds(0);
    },
  };
};
