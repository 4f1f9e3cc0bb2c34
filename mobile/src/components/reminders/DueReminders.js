import { groupReminders } from '@punchline/rules/reminders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { useNow } from '../../hooks/useNow.js';
import { useSession } from '../../store/SessionContext.js';
import ListCard from '../ui/ListCard.js';
import ListRow from '../ui/ListRow.js';
import OwnReminderRow from './OwnReminderRow.js';
import ReminderSheet from './ReminderSheet.js';

// Counted apart, so that a backlog never pushes today's reminders off the card.
const MOST_OF_EACH = 3;

/** Today's count, over the reminders that are overdue or still to come today. */
export default function DueReminders({ reminders }) {
  const { t } = useTranslation('reminders');
  const { utcOffsets } = useSession().organisation;
  const format = useFormat();
  const now = useNow();
  const [editing, setEditing] = useState(null);
  const { overdue, laterToday, upcoming, dueToday } = groupReminders(reminders, utcOffsets, now);

  function outlook() {
    if (overdue.length > 0) return t('overdueCount', { count: overdue.length });
    if (laterToday.length > 0) return null;
    return upcoming[0]
      ? t('next', { when: format.dateTime(upcoming[0].dueAt) })
      : t('empty.message');
  }

  return (
    <>
      <ListCard>
        <ListRow
          icon="today-outline"
          tone={overdue.length > 0 ? 'danger' : 'primary'}
          title={dueToday > 0 ? t('dueToday', { count: dueToday }) : t('noneToday')}
          detail={outlook()}
        />
        {[...overdue.slice(-MOST_OF_EACH), ...laterToday.slice(0, MOST_OF_EACH)].map((reminder) => (
          <OwnReminderRow key={reminder.id} reminder={reminder} now={now} onEdit={setEditing} />
        ))}
      </ListCard>
      {editing && <ReminderSheet reminder={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
