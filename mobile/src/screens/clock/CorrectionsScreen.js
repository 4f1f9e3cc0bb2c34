import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { usePendingRequests, useUnresolved } from '../../api/corrections.js';
import CorrectionSheet from '../../components/corrections/CorrectionSheet.js';
import RequestCard from '../../components/corrections/RequestCard.js';
import UnresolvedCard from '../../components/corrections/UnresolvedCard.js';
import EmptyState from '../../components/ui/EmptyState.js';
import PagedList from '../../components/ui/PagedList.js';
import Screen from '../../components/ui/Screen.js';
import { useSession } from '../../store/SessionContext.js';

const targetOf = ({ event }) => (event.review ? { event } : { adding: 'out', openedBy: event });

export default function CorrectionsScreen() {
  const { t } = useTranslation('corrections');
  const { isAdmin } = useSession();
  const requests = usePendingRequests();
  const unresolved = useUnresolved(isAdmin);
  const [fixing, setFixing] = useState(null);
  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        query={isAdmin && requests.data ? unresolved : requests}
        items={[...(requests.data ?? []), ...(unresolved.data ?? [])]}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={t('empty.title')}
            message={t(isAdmin ? 'empty.admin' : 'empty.supervisor')}
          />
        }
        renderItem={(item) =>
          item.cause ? (
            <UnresolvedCard item={item} onFix={() => setFixing(item)} />
          ) : (
            <RequestCard key={item.id} withPerson request={item} />
          )
        }
      />
      {fixing && (
        <CorrectionSheet day={fixing} target={targetOf(fixing)} onClose={() => setFixing(null)} />
      )}
    </Screen>
  );
}
