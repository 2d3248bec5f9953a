import { useEffect, useState } from 'react';

/** Counts down from mount, by the clock, since timers stop while the app is in the background. */
export function useCountdown(durationSeconds: number) {
  const [startTimestamp, setStartTimestamp] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startTimestamp) / 1000);
      setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds));
    }, 1000);
    return () => clearInterval(timer);
  }, [durationSeconds, isRunning, startTimestamp]);

  function restartCountdown() {
    setStartTimestamp(Date.now());
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, restartCountdown };
}
