import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ListCard from '../ui/ListCard.js';
import ListRow from '../ui/ListRow.js';
import Section from '../ui/Section.js';
import MenuCard from './MenuCard.js';

const SECTIONS = ['general', 'people', 'leads', 'attendance', 'workRules', 'organisation'];
const MOST_IN_ONE_LIST = 7;

/** A few entries are one list, and many are tiles by section. */
export default function Menu({ routes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (routes.length <= MOST_IN_ONE_LIST) {
    return (
      <ListCard>
        {routes.map(({ name, menu }) => (
          <ListRow
            key={name}
            icon={menu.icon}
            title={t(menu.label)}
            onPress={() => navigation.navigate(name)}
          />
        ))}
      </ListCard>
    );
  }
  const routesIn = (section) => routes.filter(({ menu }) => menu.section === section);
  return SECTIONS.filter((section) => routesIn(section).length > 0).map((section) => (
    <Section key={section} title={t(`more.${section}`)}>
      <MenuCard routes={routesIn(section)} />
    </Section>
  ));
}
