import { MINUTE_MS } from '@chalklane/common/durations';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

/** Returns the current time, refreshed every minute and when the app returns to the foreground. */
export const useNow = () => {
  const [now, setNow] = useState(() => new Date());
  useEffect(() => {
    const refreshNow = () => setNow(new Date());
    const timer = setInterval(refreshNow, MINUTE_MS);
    const removeFocusListener = focusManager.subscribe(refreshNow);
    return () => {
      clearInterval(timer);
      removeFocusListener();
    };
  }, []);
  return now;
};
