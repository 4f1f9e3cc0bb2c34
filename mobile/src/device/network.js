import NetInfo from '@react-native-community/netinfo';

// Left on, NetInfo polls a third party to test the line. Our own calls are the only test we need.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Reports whether there is a connection, and gives a function that stops reporting. */
export const watchNetwork = (onChange) =>
  NetInfo.addEventListener((state) => onChange(state.isConnected !== false));
