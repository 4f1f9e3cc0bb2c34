import { groupReminders } from '@punchline/rules/reminders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReminders } from '../../api/reminders.js';
import AlertsBanner from '../../components/reminders/AlertsBanner.js';
import OwnReminderRow from '../../components/reminders/OwnReminderRow.js';
import ReminderSheet from '../../components/reminders/ReminderSheet.js';
import Card from '../../components/ui/Card.js';
import EmptyState from '../../components/ui/EmptyState.js';
import IconButton from '../../components/ui/IconButton.js';
import PagedList from '../../components/ui/PagedList.js';
import Screen from '../../components/ui/Screen.js';
import Section from '../../components/ui/Section.js';
import { useExactAlarmOffer } from '../../hooks/useExactAlarmOffer.js';
import { useNow } from '../../hooks/useNow.js';
import { useSession } from '../../store/SessionContext.js';

const GROUPS = ['overdue', 'laterToday', 'upcoming'];

export default function RemindersScreen({ navigation }) {
  const { t } = useTranslation('reminders');
  const { utcOffsets } = useSession().organisation;
  const now = useNow();
  const query = useReminders();
  const exactAlarms = useExactAlarmOffer();
  const [editing, setEditing] = useState(null);

  const groups = groupReminders(query.data ?? [], utcOffsets, now);
  const items = GROUPS.flatMap((group) =>
    groups[group].map((reminder, index) => ({
      ...reminder,
      heading: index === 0 && t(`groups.${group}`, { total: groups[group].length }),
    })),
  );
  const openLeads = () => navigation.popTo('Tabs', { screen: 'Leads' });

  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={
        exactAlarms.isAvailable && (
          <IconButton
            icon="settings-outline"
            label={t('exact.action')}
            onPress={exactAlarms.open}
          />
        )
      }
    >
      <PagedList
        query={query}
        items={items}
        header={items.length > 0 ? <AlertsBanner /> : null}
        empty={
          <EmptyState
            icon="alarm-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), onPress: openLeads }}
          />
        }
        renderItem={({ heading, ...reminder }) => (
          <>
            {heading && <Section title={heading} />}
            <Card flush>
              <OwnReminderRow reminder={reminder} now={now} onEdit={setEditing} />
            </Card>
          </>
        )}
      />
      {editing && <ReminderSheet reminder={editing} onClose={() => setEditing(null)} />}
    </Screen>
  );
}
