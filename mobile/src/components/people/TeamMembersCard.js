import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePeople, useUpdatePerson } from '../../api/people.js';
import ListCard from '../ui/ListCard.js';
import OptionSheet from '../ui/OptionSheet.js';
import QueryState from '../ui/QueryState.js';
import Section from '../ui/Section.js';
import Text from '../ui/Text.js';
import PersonRow from './PersonRow.js';

export default function TeamMembersCard({ team }) {
  const { t } = useTranslation('people');
  const people = usePeople();
  const update = useUpdatePerson();
  const [adding, setAdding] = useState(false);
  const active = (people.data ?? []).filter((person) => person.active);
  const members = active.filter((person) => person.teamId === team.id);
  const others = active
    .filter((person) => person.teamId !== team.id)
    .map(({ id, name, teamName }) => ({ value: id, label: name, detail: teamName ?? t('noTeam') }));
  return (
    <Section
      title={t('teams.members')}
      action={
        others.length > 0 && { label: t('common:actions.add'), onPress: () => setAdding(true) }
      }
    >
      <QueryState query={people}>
        {() =>
          members.length > 0 ? (
            <ListCard>
              {members.map((person) => (
                <PersonRow key={person.id} person={{ ...person, teamName: null }} />
              ))}
            </ListCard>
          ) : (
            <Text color="muted">{t('teams.noMembers')}</Text>
          )
        }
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
