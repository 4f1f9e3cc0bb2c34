import { readServerUrl } from '@punchline/rules/inviteLinks';
import { useSession } from '../../store/SessionContext.js';
import InviteServerScreen from './InviteServerScreen.js';
import JoinFormScreen from './JoinFormScreen.js';
import ServerScreen from './ServerScreen.js';

/** An invite link gives `server` and `code`. Anyone can make a link, so its server is shown first. */
export default function JoinScreen({ navigation, route }) {
  const { server = '', code = '' } = route.params ?? {};
  const { serverUrl } = useSession();
  const linkedUrl = readServerUrl(String(server));
  if (linkedUrl && linkedUrl !== serverUrl)
    return <InviteServerScreen linkedUrl={linkedUrl} onBack={navigation.goBack} />;
  if (!serverUrl) return <ServerScreen navigation={navigation} />;
  return <JoinFormScreen key={code} code={code} onBack={navigation.goBack} />;
}
