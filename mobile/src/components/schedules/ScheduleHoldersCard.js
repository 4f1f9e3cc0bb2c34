import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePeople, useTeams } from '../../api/people.js';
import { useFormat } from '../../hooks/useFormat.js';
import { useSession } from '../../store/SessionContext.js';
import Avatar from '../ui/Avatar.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';
import IconBadge from '../ui/IconBadge.js';
import ListCard from '../ui/ListCard.js';
import ListRow from '../ui/ListRow.js';
import OptionSheet from '../ui/OptionSheet.js';
import Section from '../ui/Section.js';
import AssignScheduleSheet from './AssignScheduleSheet.js';
import { levelOf } from './scheduleWords.js';

const HolderPicture = ({ holder: { userId, teamId, name } }) =>
  userId ? (
    <Avatar name={name} size={38} />
  ) : (
    <IconBadge icon={teamId ? 'people-outline' : 'business-outline'} />
  );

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
        <Banner tone="warning" message={t('holders.none')} />
      ) : (
        <ListCard>
          {schedule.holders.map((holder) => (
            <ListRow
              key={holder.userId ?? holder.teamId ?? organisation.id}
              leading={<HolderPicture holder={holder} />}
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
            detail: holder.userId ? undefined : t(`levels.${levelOf(holder)}`),
            leading: <HolderPicture holder={holder} />,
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
