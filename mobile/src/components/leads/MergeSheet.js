import { mayDeleteLead } from '@punchline/rules/leads';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLeadPages } from '../../api/leads.js';
import { leadCalls, useLeadWrite } from '../../api/leadWrites.js';
import { useConfirm } from '../../store/ConfirmContext.js';
import { useSession } from '../../store/SessionContext.js';
import Avatar from '../ui/Avatar.js';
import ListCard from '../ui/ListCard.js';
import ListRow from '../ui/ListRow.js';
import QueryState from '../ui/QueryState.js';
import Row from '../ui/Row.js';
import Sheet from '../ui/Sheet.js';
import Text from '../ui/Text.js';
import { showToast } from '../ui/toast.js';
import LeadSearchField from './LeadSearchField.js';
import LeadStatusChip from './LeadStatusChip.js';

/** Merges one of the lead's possible `duplicates` into it, or any lead found by a search. */
export default function MergeSheet({ lead, duplicates, onClose }) {
  const { t } = useTranslation('leads');
  const { user, isAdmin } = useSession();
  const confirm = useConfirm();
  const [search, setSearch] = useState('');
  const found = useLeadPages(
    { q: search, ownerId: isAdmin ? undefined : user.id, limit: 20 },
    { enabled: Boolean(search) },
  );
  const merge = useLeadWrite({
    toCalls: (other) => [leadCalls.merge(lead, other.id)],
    onDone() {
      onClose();
      showToast({ message: t('merge.done') });
    },
  });

  async function choose(other) {
    const isSure = await confirm({
      title: t('merge.question'),
      message: t('merge.warning', { other: other.name, kept: lead.name }),
      confirmLabel: t('merge.confirm'),
    });
    if (isSure) merge.mutate(other);
  }

  function renderChoices(leads) {
    const others = leads.filter((other) => other.id !== lead.id && mayDeleteLead(user, other));
    if (others.length === 0) {
      return (
        <Text color="muted" centered>
          {t(search ? 'common:options.none' : 'merge.search')}
        </Text>
      );
    }
    return (
      <ListCard>
        {others.map((other) => (
          <ListRow
            key={other.id}
            leading={<Avatar name={other.name} />}
            title={other.name}
            detail={[other.company, other.phone, other.email].filter(Boolean).join('\n')}
            disabled={merge.isPending}
            onPress={() => choose(other)}
          >
            <Row>
              <LeadStatusChip statusId={other.statusId} />
            </Row>
          </ListRow>
        ))}
      </ListCard>
    );
  }

  return (
    <Sheet tall title={t('merge.title')} onClose={onClose}>
      <Text color="muted">{t('merge.hint', { name: lead.name })}</Text>
      <LeadSearchField onSearch={setSearch} />
      {search ? <QueryState query={found}>{renderChoices}</QueryState> : renderChoices(duplicates)}
    </Sheet>
  );
}
