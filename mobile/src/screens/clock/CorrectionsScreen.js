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

const targetOf = ({ event }) => (event.review ? { event } : { openedBy: event });

export default function CorrectionsScreen() {
  const { t } = useTranslation('corrections');
  const { isAdmin } = useSession();
  const requests = usePendingRequests();
  const unresolved = useUnresolved(isAdmin);
  const [fixing, setFixing] = useState(null);
  const asked = requests.data ?? [];
  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        query={isAdmin && requests.data ? unresolved : requests}
        items={[...asked, ...(unresolved.data ?? [])]}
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
            <UnresolvedCard
              item={item}
              isRequested={asked.some(
                ({ userId, date }) => userId === item.userId && date === item.date,
              )}
              onFix={() => setFixing(item)}
            />
          ) : (
            <RequestCard withPerson request={item} />
          )
        }
      />
      {fixing && (
        <CorrectionSheet day={fixing} target={targetOf(fixing)} onClose={() => setFixing(null)} />
      )}
    </Screen>
  );
}
