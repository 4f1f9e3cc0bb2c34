import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePerson } from '../../api/people.js';
import ActivationButton from '../../components/people/ActivationButton.js';
import PersonCard from '../../components/people/PersonCard.js';
import PersonRecordsCard from '../../components/people/PersonRecordsCard.js';
import PersonSheet from '../../components/people/PersonSheet.js';
import ScheduleCard from '../../components/schedules/ScheduleCard.js';
import IconButton from '../../components/ui/IconButton.js';
import QueryState from '../../components/ui/QueryState.js';
import Screen from '../../components/ui/Screen.js';
import { useSession } from '../../store/SessionContext.js';

export default function PersonScreen({ route }) {
  const { t } = useTranslation('people');
  const { user, isAdmin } = useSession();
  const query = usePerson(route.params.id);
  const [editing, setEditing] = useState(false);
  const edit = (
    <IconButton
      icon="create-outline"
      label={t('common:actions.edit')}
      onPress={() => setEditing(true)}
    />
  );
  return (
    <Screen title={t('person.title')} actions={isAdmin && query.data && edit}>
      <QueryState query={query}>
        {(person) => (
          <>
            <PersonCard person={person} />
            <PersonRecordsCard person={person} />
            {person.active && <ScheduleCard userId={person.id} />}
            {isAdmin && person.authId && person.id !== user.id && (
              <ActivationButton person={person} />
            )}
            {editing && <PersonSheet person={person} onClose={() => setEditing(false)} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
