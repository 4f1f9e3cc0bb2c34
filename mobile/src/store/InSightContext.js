import { useIsFocused } from '@react-navigation/native';
import { createContext, use } from 'react';
import { useDebounced } from '../hooks/useDebounced.js';

const InSightContext = createContext(true);

/** A screen that is left hears of it a moment late, so that its redrawing never delays the next. */
export function InSightProvider({ children }) {
  const isFocused = useIsFocused();
  const wasFocused = useDebounced(isFocused);
  return <InSightContext value={isFocused || wasFocused}>{children}</InSightContext>;
}

export const useInSight = () => use(InSightContext);
