import { AUTO_OWNER } from '@punchline/rules/leads';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import OutboxRow from '../outbox/OutboxRow.js';
import Button from '../ui/Button.js';
import Card from '../ui/Card.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';
import { labelIn, useOwnerOptions, useStatusOptions } from './useLeadOptions.js';

/** An outbox entry with all that was typed for it, so that a refused one can still be read. */
export default function UnsentChangeCard({ entry, showsLead }) {
  const { t } = useTranslation('leads');
  const navigation = useNavigation();
  const format = useFormat();
  const statuses = useStatusOptions();
  const owners = [{ value: AUTO_OWNER, label: t('auto.label') }, ...useOwnerOptions()];
  const wordings = {
    statusId: (id) => labelIn(statuses, id),
    ownerId: (id) => labelIn(owners, id),
    source: (source) => t(`sources.${source}`),
    outcome: (outcome) => t(`call.outcomes.${outcome}`),
    value: format.money,
    dueAt: format.dateTime,
    done: () => t('unsent.done'),
  };
  const { clientId, leadId, teamId, queuedAt, ...fields } = entry.body;
  const lines = Object.entries(fields)
    .map(([name, value]) => [name, value !== null && (wordings[name] ?? String)(value)])
    .filter(([, shown]) => shown);

  return (
    <Card>
      <OutboxRow entry={entry}>
        <Stack>
          {showsLead && <Text variant="strong">{entry.lead.name}</Text>}
          {lines.map(([name, shown]) => (
            <Text key={name} selectable>
              <Text color="muted">{t(`fields.${name}`)}: </Text>
              {shown}
            </Text>
          ))}
        </Stack>
      </OutboxRow>
      {entry.state === 'refused' && entry.action === 'create' && (
        <Button
          variant="plain"
          label={t('unsent.correct')}
          onPress={() => navigation.navigate('LeadForm', { entryId: entry.id })}
        />
      )}
    </Card>
  );
}
