import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAuditLog } from '../../api/audit.js';
import AuditEntryCard from '../../components/audit/AuditEntryCard.js';
import AuditFilters from '../../components/audit/AuditFilters.js';
import EmptyState from '../../components/ui/EmptyState.js';
import PagedList from '../../components/ui/PagedList.js';
import Screen from '../../components/ui/Screen.js';

export default function AuditLogScreen() {
  const { t } = useTranslation('audit');
  const [filters, setFilters] = useState({});
  const log = useAuditLog(filters);
  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        query={log}
        header={<AuditFilters filters={filters} onChange={setFilters} />}
        empty={
          <EmptyState
            icon="document-text-outline"
            title={t('empty.title')}
            message={t('empty.message')}
          />
        }
        renderItem={(entry) => <AuditEntryCard entry={entry} />}
      />
    </Screen>
  );
}
