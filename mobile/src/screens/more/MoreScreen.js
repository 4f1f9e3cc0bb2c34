import { useTranslation } from 'react-i18next';
import ProfileCard from '../../components/accounts/ProfileCard.js';
import SignOutButton from '../../components/accounts/SignOutButton.js';
import MenuCard from '../../components/more/MenuCard.js';
import Screen from '../../components/ui/Screen.js';
import Section from '../../components/ui/Section.js';
import { routesFor, stackRoutes } from '../../navigation/routes.js';
import { useSession } from '../../store/SessionContext.js';

const SECTIONS = ['general', 'people', 'leads', 'attendance', 'workRules', 'organisation'];

export default function MoreScreen() {
  const { t } = useTranslation();
  const routes = routesFor(useSession().user, stackRoutes);
  const sections = SECTIONS.map((section) => [
    section,
    routes.filter(({ menu }) => menu?.section === section),
  ]);
  return (
    <Screen title={t('tabs.More')} refreshable={false}>
      <ProfileCard />
      {sections
        .filter(([, entries]) => entries.length > 0)
        .map(([section, entries]) => (
          <Section key={section} title={t(`more.${section}`)}>
            <MenuCard routes={entries} />
          </Section>
        ))}
      <SignOutButton />
    </Screen>
  );
}
