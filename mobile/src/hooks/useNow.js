import { MINUTE } from '@punchline/rules/time';
import { useEffect, useState } from 'react';
import { useInSight } from '../store/InSightContext.js';
import { useOnResume } from './useOnResume.js';

/** The current instant, renewed on resume and at an interval, or each minute while out of sight. */
export function useNow(interval = MINUTE) {
  const [now, setNow] = useState(Date.now);
  const pace = useInSight() ? interval : MINUTE;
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
