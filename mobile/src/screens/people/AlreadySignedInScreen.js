import { groupedCode } from '@punchline/rules/inviteLinks';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import SignOutButton from '../../components/accounts/SignOutButton.js';
import Button from '../../components/ui/Button.js';
import EmptyState from '../../components/ui/EmptyState.js';
import Screen from '../../components/ui/Screen.js';
import Stack from '../../components/ui/Stack.js';
import { useSession } from '../../store/SessionContext.js';

/** Where an invite link leads someone who is signed in. The link they joined by just opens the app. */
export default function AlreadySignedInScreen({ navigation, route }) {
  const { t } = useTranslation('accounts');
  const { user, joinedWith } = useSession();
  const { server, code } = route.params ?? {};
  const isOwnLink = !code || code === groupedCode(joinedWith ?? '');

  useEffect(() => {
    if (isOwnLink) navigation.goBack();
  }, [isOwnLink, navigation]);

  if (isOwnLink) return null;
  return (
    <Screen title={t('join.invite')} refreshable={false}>
      <EmptyState
        icon="ticket-outline"
        title={t('join.signedIn')}
        message={t('join.signOutFirst', { name: user.name })}
      />
      <Stack gap="sm">
        <Button label={t('signOut.stay')} onPress={() => navigation.goBack()} />
        <SignOutButton invite={{ server, code }} />
      </Stack>
    </Screen>
  );
}
