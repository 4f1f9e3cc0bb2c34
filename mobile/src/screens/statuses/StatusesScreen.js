import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeadReport } from '../../api/leadReports.js';
import { useStatuses } from '../../api/statuses.js';
import MoveLeadsSheet from '../../components/statuses/MoveLeadsSheet.js';
import StatusRow from '../../components/statuses/StatusRow.js';
import StatusSheet from '../../components/statuses/StatusSheet.js';
import Button from '../../components/ui/Button.js';
import ListCard from '../../components/ui/ListCard.js';
import QueryState from '../../components/ui/QueryState.js';
import Screen from '../../components/ui/Screen.js';
import Text from '../../components/ui/Text.js';

export default function StatusesScreen() {
  const { t } = useTranslation('statuses');
  const query = useStatuses();
  const tallies = useLeadReport().data?.byStatus;
  const [editing, setEditing] = useState(null);
  const [inUse, setInUse] = useState(null);
  const leadCountOf = ({ id }) => tallies?.find(({ statusId }) => statusId === id)?.count;

  function offerToMove(leadCount) {
    setEditing(null);
    setInUse({ status: editing, leadCount });
  }

  return (
    <Screen
      title={t('title')}
      footer={<Button icon="add" label={t('add')} onPress={() => setEditing({})} />}
    >
      <Text color="muted">{t('intro')}</Text>
      <QueryState query={query}>
        {(statuses) => (
          <ListCard>
            {statuses.map((status) => (
              <StatusRow
                key={status.id}
                status={status}
                leadCount={leadCountOf(status)}
                isLast={status === statuses.at(-1)}
                onEdit={() => setEditing(status)}
              />
            ))}
          </ListCard>
        )}
      </QueryState>
      {editing && (
        <StatusSheet
          status={editing}
          leadCount={leadCountOf(editing)}
          onInUse={offerToMove}
          onClose={() => setEditing(null)}
        />
      )}
      {inUse && <MoveLeadsSheet {...inUse} onClose={() => setInUse(null)} />}
    </Screen>
  );
}
