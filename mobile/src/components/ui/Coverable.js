import { createContext, useCallback, useState } from 'react';
import Stack from './Stack.js';

/** Holds `cover()`, which gives the function that uncovers. */
export const CoverContext = createContext(null);

/** A Stack that a phone's screen reader skips while a sheet opened from it lies on top. */
export default function Coverable({ children, ...props }) {
  const [sheets, setSheets] = useState(0);
  const cover = useCallback(() => {
    setSheets((count) => count + 1);
    return () => setSheets((count) => count - 1);
  }, []);
  return (
    <Stack
      collapsable={false}
      accessibilityElementsHidden={sheets > 0}
      importantForAccessibility={sheets > 0 ? 'no-hide-descendants' : 'auto'}
      {...props}
    >
      <CoverContext value={cover}>{children}</CoverContext>
    </Stack>
  );
}
