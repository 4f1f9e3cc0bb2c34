import { useTranslation } from 'react-i18next';
import SignOutButton from '../../components/accounts/SignOutButton.js';
import Menu from '../../components/more/Menu.js';
import ProfileCard from '../../components/more/ProfileCard.js';
import Screen from '../../components/ui/Screen.js';
import { routesFor, stackRoutes } from '../../navigation/routes.js';
import { useSession } from '../../store/SessionContext.js';

export default function MoreScreen() {
  const { t } = useTranslation();
  const routes = routesFor(useSession().user, stackRoutes).filter(({ menu }) => menu);
  return (
    <Screen title={t('tabs.More')} refreshable={false}>
      <ProfileCard />
      <Menu routes={routes} />
      <SignOutButton />
    </Screen>
  );
}
