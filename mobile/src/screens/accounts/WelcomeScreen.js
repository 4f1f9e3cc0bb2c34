import { useSession } from '../../store/SessionContext.js';
import ServerScreen from './ServerScreen.js';
import SignInScreen from './SignInScreen.js';

export default function WelcomeScreen(props) {
  return useSession().serverUrl ? <SignInScreen {...props} /> : <ServerScreen {...props} />;
}
