import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls back whenever the app returns to the foreground. */
export function useOnResume(callback) {
  const onResume = useEffectEvent(callback);
  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'active' && onResume(),
    );
    return () => subscription.remove();
  }, []);
}
