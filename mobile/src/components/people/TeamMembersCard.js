import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePeople, useUpdatePerson } from '../../api/people.js';
import Avatar from '../ui/Avatar.js';
import ListCard from '../ui/ListCard.js';
import ListRow from '../ui/ListRow.js';
import OptionSheet from '../ui/OptionSheet.js';
import QueryState from '../ui/QueryState.js';
import Section from '../ui/Section.js';
import PersonRow from './PersonRow.js';

export default function TeamMembersCard({ team }) {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const people = usePeople();
  const update = useUpdatePerson();
  const [adding, setAdding] = useState(false);
  const active = (people.data ?? []).filter((person) => person.active);
  const members = active.filter((person) => person.teamId === team.id);
  const others = active
    .filter((person) => person.teamId !== team.id)
    .map(({ id, name, teamName }) => ({
      value: id,
      label: name,
      detail: teamName ?? t('noTeam'),
      leading: <Avatar name={name} />,
    }));
  return (
    <Section
      title={t('teams.members')}
      action={
        others.length > 0 && { label: t('common:actions.add'), onPress: () => setAdding(true) }
      }
    >
      <QueryState query={people}>
        {() => (
          <ListCard>
            {members.map((person) => (
              <PersonRow key={person.id} person={{ ...person, teamName: null }} />
            ))}
            <ListRow
              icon="person-add-outline"
              title={t('teams.invite')}
              detail={members.length === 0 && t('teams.noMembers')}
              onPress={() => navigation.navigate('Invite', { teamId: team.id })}
            />
          </ListCard>
        )}
      </QueryState>
      {adding && (
        <OptionSheet
          title={t('teams.moveTo', { team: team.name })}
          options={others}
          onChoose={(id) => update.mutate({ id, teamId: team.id })}
          onClose={() => setAdding(false)}
        />
      )}
    </Section>
  );
}
