import { MINUTE } from '@punchline/rules/time';
import { useEffect, useState } from 'react';
import { useOnResume } from './useOnResume.js';

/** The current instant, renewed at an interval and on resume. */
export function useNow(interval = MINUTE) {
  const [now, setNow] = useState(Date.now);
  useOnResume(() => setNow(Date.now()));
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), interval);
    return () => clearInterval(timer);
  }, [interval]);
  return now;
}
