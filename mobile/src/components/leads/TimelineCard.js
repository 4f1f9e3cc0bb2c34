import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTimeline } from '../../api/leads.js';
import { useOnline } from '../../hooks/useOnline.js';
import { entriesAbout } from '../../outbox/queuedLeads.js';
import { useOutbox } from '../../store/OutboxContext.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import QueryState from '../ui/QueryState.js';
import Section from '../ui/Section.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';
import NoteSheet from './NoteSheet.js';
import TimelineRow from './TimelineRow.js';
import UnsentChangeCard from './UnsentChangeCard.js';

export default function TimelineCard({ lead }) {
  const { t } = useTranslation('leads');
  const timeline = useTimeline(lead);
  const isOnline = useOnline();
  const unsent = entriesAbout(lead, useOutbox('leads').entries).reverse();
  const [isNoting, setNoting] = useState(false);
  return (
    <Section
      title={t('timeline.title')}
      action={{ label: t('timeline.addNote'), icon: 'add', onPress: () => setNoting(true) }}
    >
      {unsent.map((entry) => (
        <UnsentChangeCard key={entry.id} entry={entry} />
      ))}
      {!timeline.data && (lead.isUnsent || !isOnline) ? (
        <Text color="muted">{t('timeline.offline')}</Text>
      ) : (
        <QueryState query={timeline} rows={2}>
          {(activities) => (
            <Card>
              <Stack gap="lg">
                {activities.map((activity) => (
                  <TimelineRow key={activity.id} activity={activity} />
                ))}
              </Stack>
              {timeline.hasNextPage && (
                <Button
                  variant="plain"
                  label={t('timeline.earlier')}
                  busy={timeline.isFetchingNextPage}
                  onPress={() => timeline.fetchNextPage()}
                />
              )}
            </Card>
          )}
        </QueryState>
      )}
      {isNoting && <NoteSheet lead={lead} onClose={() => setNoting(false)} />}
    </Section>
  );
}
