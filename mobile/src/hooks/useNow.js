import { MINUTE } from '@punchline/rules/time';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useOnResume } from './useOnResume.js';

/** The current instant, renewed on resume and at an interval, or each minute while out of sight. */
export function useNow(interval = MINUTE) {
  const [now, setNow] = useState(Date.now);
  const pace = useIsFocused() ? interval : MINUTE;
  useOnResume(() => setNow(Date.now()));
  useEffect(() => {
    const renew = () => setNow(Date.now());
    const timer = setInterval(renew, pace);
    return () => {
      clearInterval(timer);
      renew();
    };
  }, [pace]);
  return now;
}
