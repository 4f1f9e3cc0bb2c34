import { useEffect, useState } from 'react';
import { useSession } from '../../store/SessionContext.js';
import ServerScreen from './ServerScreen.js';
import SignInScreen from './SignInScreen.js';

export default function WelcomeScreen({ navigation }) {
  const { serverUrl, carriedOver } = useSession();
  const invite = carriedOver?.invite;
  // Someone who joined by a link never learnt the address, so Change must not lose it.
  const [lastUrl, setLastUrl] = useState('');
  if (serverUrl && serverUrl !== lastUrl) setLastUrl(serverUrl);

  useEffect(() => {
    if (invite) navigation.navigate('Join', invite);
  }, [invite, navigation]);

  if (serverUrl) return <SignInScreen navigation={navigation} />;
  return <ServerScreen navigation={navigation} lastUrl={lastUrl} />;
}
