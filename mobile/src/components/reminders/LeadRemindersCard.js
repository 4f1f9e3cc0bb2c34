import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeadReminders, useReminders } from '../../api/reminders.js';
import { useNow } from '../../hooks/useNow.js';
import { useSession } from '../../store/SessionContext.js';
import ListCard from '../ui/ListCard.js';
import ListRow from '../ui/ListRow.js';
import Section from '../ui/Section.js';
import AlertsBanner from './AlertsBanner.js';
import ReminderRow from './ReminderRow.js';
import ReminderSheet from './ReminderSheet.js';

export default function LeadRemindersCard({ lead }) {
  const { t } = useTranslation('reminders');
  const { user } = useSession();
  const now = useNow();
  const [editing, setEditing] = useState(null);
  // A person's own are kept on the phone, so they show at once, and without signal.
  const own = useReminders().data?.filter(({ leadId }) => leadId === lead.id) ?? [];
  const reminders = useLeadReminders(lead.id).data ?? own;
  return (
    <Section title={t('title')}>
      {own.length > 0 && <AlertsBanner />}
      <ListCard>
        {reminders.map((reminder) => (
          <ReminderRow
            key={reminder.id}
            reminder={reminder}
            now={now}
            title={reminder.note || t('followUp')}
            detail={reminder.userId !== user.id && t('heldBy', { name: reminder.userName })}
            onEdit={() => setEditing(reminder)}
          />
        ))}
        <ListRow
          icon="add"
          title={t('add')}
          trailing={false}
          onPress={() => setEditing({ leadId: lead.id })}
        />
      </ListCard>
      {editing && <ReminderSheet reminder={editing} onClose={() => setEditing(null)} />}
    </Section>
  );
}
