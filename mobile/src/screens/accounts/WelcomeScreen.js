import { useEffect } from 'react';
import { useSession } from '../../store/SessionContext.js';
import ServerScreen from './ServerScreen.js';
import SignInScreen from './SignInScreen.js';

export default function WelcomeScreen({ navigation }) {
  const { serverUrl, carriedOver } = useSession();
  const invite = carriedOver?.invite;

  useEffect(() => {
    if (invite) navigation.navigate('Join', invite);
  }, [invite, navigation]);

  const First = serverUrl ? SignInScreen : ServerScreen;
  return <First navigation={navigation} />;
}
