import { useTranslation } from 'react-i18next';
import { useLead } from '../../api/leads.js';
import { useStatuses } from '../../api/statuses.js';
import LeadForm from '../../components/leads/LeadForm.js';
import { useLeadDraft } from '../../components/leads/useLeadDraft.js';
import QueryState from '../../components/ui/QueryState.js';
import Screen from '../../components/ui/Screen.js';
import { useOutbox } from '../../store/OutboxContext.js';
import { useSession } from '../../store/SessionContext.js';

/** Edits the lead `id`, corrects the new lead that was refused as `entryId`, or starts afresh. */
export default function LeadFormScreen({ navigation, route }) {
  const { id, entryId } = route.params ?? {};
  const { t } = useTranslation('leads');
  const { user } = useSession();
  const lead = useLead(id);
  const statuses = useStatuses();
  const draft = useLeadDraft(id ?? entryId ?? 'new');
  const outbox = useOutbox('leads');
  const title = t(id ? 'edit' : 'new');

  if (!draft || (id && !lead.data) || !(statuses.data || statuses.isFetched)) {
    return (
      <Screen title={title}>
        <QueryState query={{ ...lead, data: undefined }} />
      </Screen>
    );
  }

  const start = outbox.entries.find((entry) => entry.id === entryId)?.body ?? {
    ownerId: user.id,
    statusId: statuses.data?.find(({ kind }) => kind === 'open').id,
  };

  function leave() {
    if (entryId) outbox.discard(entryId);
    // The retry toast outlives this screen.
    if (navigation.isFocused()) navigation.goBack();
  }

  return <LeadForm title={title} lead={lead.data} start={start} draft={draft} onSaved={leave} />;
}
