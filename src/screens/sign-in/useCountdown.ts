import { useEffect, useState } from 'react';

const MILLISECONDS_PER_SECOND = 1000;

interface Countdown {
  remainingSeconds: number;
  restart: () => void;
}

/** Counts down from mount by the clock, since timers pause while the chef is in their mail app. */
export function useCountdown(durationSeconds: number): Countdown {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  const remainingSeconds = Math.max(durationSeconds - elapsedSeconds, 0);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(
      () => setElapsedSeconds(Math.round((Date.now() - startedAt) / MILLISECONDS_PER_SECOND)),
      MILLISECONDS_PER_SECOND,
    );
    return () => clearInterval(timer);
  }, [isRunning, startedAt]);

  const restart = (): void => {
    setStartedAt(Date.now());
    setElapsedSeconds(0);
  };

  return { remainingSeconds, restart };
}
