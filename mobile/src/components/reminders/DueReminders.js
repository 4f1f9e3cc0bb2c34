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
  const { overdue, laterToday, upcoming } = groupReminders(reminders, utcOffsets, now);

  function summary() {
    const count = laterToday.length;
    if (overdue.length > 0) {
      const title = t('overdueCount', { count: overdue.length });
      return { tone: 'danger', title, detail: count > 0 && t('moreToday', { count }) };
    }
    if (count > 0) return { title: t('dueToday', { count }) };
    const [next] = upcoming;
    const detail = next ? t('next', { when: format.dateTime(next.dueAt) }) : t('empty.message');
    return { title: t('noneToday'), detail };
  }

  return (
    <>
      <ListCard>
        <ListRow icon="today-outline" {...summary()} />
        {[...overdue.slice(-MOST_OF_EACH), ...laterToday.slice(0, MOST_OF_EACH)].map((reminder) => (
          <OwnReminderRow key={reminder.id} reminder={reminder} now={now} onEdit={setEditing} />
        ))}
      </ListCard>
      {editing && <ReminderSheet reminder={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
