import { searchPeople } from '@punchline/rules/people';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePeople } from '../../api/people.js';
import PersonRow from '../../components/people/PersonRow.js';
import Banner from '../../components/ui/Banner.js';
import Card from '../../components/ui/Card.js';
import EmptyState from '../../components/ui/EmptyState.js';
import IconButton from '../../components/ui/IconButton.js';
import PagedList from '../../components/ui/PagedList.js';
import Screen from '../../components/ui/Screen.js';
import SearchField from '../../components/ui/SearchField.js';
import Section from '../../components/ui/Section.js';
import { useSession } from '../../store/SessionContext.js';

export default function PeopleScreen({ navigation }) {
  const { t } = useTranslation('people');
  const { isAdmin } = useSession();
  const people = usePeople();
  const [search, setSearch] = useState('');
  const found = searchPeople(people.data ?? [], search);
  const active = found.filter((person) => person.active);
  const deactivated = found.filter((person) => !person.active);
  const invite = () => navigation.navigate('Invite');
  const header = (
    <>
      {people.data?.length === 1 && (
        <Banner
          message={t(isAdmin ? 'list.onlyYou' : 'list.nobodyToSupervise')}
          action={isAdmin && { label: t('checklist.invited.title'), onPress: invite }}
        />
      )}
      <Section title={t('list.active', { count: active.length })} />
    </>
  );
  return (
    <Screen
      title={t('list.title')}
      scroll={false}
      actions={
        isAdmin && (
          <IconButton icon="person-add-outline" label={t('invite.title')} onPress={invite} />
        )
      }
      toolbar={<SearchField label={t('list.search')} value={search} onChange={setSearch} />}
    >
      <PagedList
        query={people}
        items={[...active, ...deactivated]}
        header={active.length > 0 ? header : null}
        empty={
          <EmptyState icon="search" title={t('list.noMatch')} message={t('list.noMatchMessage')} />
        }
        renderItem={(person) => (
          <Card flush>
            <PersonRow person={person} />
          </Card>
        )}
      />
    </Screen>
  );
}
