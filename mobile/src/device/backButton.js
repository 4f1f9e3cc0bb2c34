import { BackHandler } from 'react-native';

/** Takes over Android's Back until the function it gives is called. */
export function onBackButton(handle) {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    handle();
    return true;
  });
  return () => subscription.remove();
}
