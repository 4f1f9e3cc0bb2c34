import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePeople, useTeams } from '../../api/people.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useSession } from '../../store/SessionContext.js';
import Button from '../ui/Button.js';
import ListCard from '../ui/ListCard.js';
import ListRow from '../ui/ListRow.js';
import OptionSheet from '../ui/OptionSheet.js';
import Section from '../ui/Section.js';
import Text from '../ui/Text.js';
import AssignScheduleSheet from './AssignScheduleSheet.js';
import { levelOf } from './scheduleWords.js';

const ICONS = {
  person: 'person-outline',
  team: 'people-outline',
  organisation: 'business-outline',
};

export default function ScheduleHoldersCard({ schedule }) {
  const { t } = useTranslation('schedules');
  const format = useFormat();
  const { organisation } = useSession();
  const { data: teams = [] } = useTeams();
  const { data: people = [] } = usePeople();
  const [choosing, setChoosing] = useState(false);
  const [chosen, setChosen] = useState(null);

  const candidates = [
    { name: organisation.name },
    ...teams.map(({ id, name }) => ({ teamId: id, name })),
    ...people.filter(({ active }) => active).map(({ id, name }) => ({ userId: id, name })),
  ];
  return (
    <Section title={t('holders.title')}>
      {schedule.holders.length === 0 ? (
        <Text color="muted">{t('holders.none')}</Text>
      ) : (
        <ListCard>
          {schedule.holders.map((holder) => (
            <ListRow
              key={holder.userId ?? holder.teamId ?? organisation.id}
              icon={ICONS[levelOf(holder)]}
              title={holder.name}
              detail={t('from', { date: format.day(holder.effectiveFrom) })}
              onPress={() => setChosen(holder)}
            />
          ))}
        </ListCard>
      )}
      <Button label={t('holders.add')} icon="add" onPress={() => setChoosing(true)} />
      {choosing && (
        <OptionSheet
          title={t('holders.add')}
          options={candidates.map((holder, value) => ({
            value,
            label: holder.name,
            detail: t(`levels.${levelOf(holder)}`),
          }))}
          onChoose={(index) => setChosen(candidates[index])}
          onClose={() => setChoosing(false)}
        />
      )}
      {chosen && (
        <AssignScheduleSheet
          holder={chosen}
          scheduleId={schedule.id}
          onClose={() => setChosen(null)}
        />
      )}
    </Section>
  );
}
