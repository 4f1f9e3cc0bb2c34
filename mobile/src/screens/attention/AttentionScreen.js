import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAttention } from '../../api/attention.js';
import QuietDaysButton from '../../components/attention/QuietDaysButton.js';
import ReasonTabs from '../../components/attention/ReasonTabs.js';
import LeadBrowser from '../../components/leads/LeadBrowser.js';
import EmptyState from '../../components/ui/EmptyState.js';
import { useSession } from '../../store/SessionContext.js';

export default function AttentionScreen() {
  const { t } = useTranslation('attention');
  const { isAdmin } = useSession();
  const summary = useAttention().data;
  const [attention, setAttention] = useState('any');
  const preset = useMemo(() => ({ attention }), [attention]);
  const hasTabs = summary && (attention !== 'any' || Object.values(summary.reasons).some(Boolean));
  return (
    <LeadBrowser
      title={t('title')}
      preset={preset}
      tabs={hasTabs && <ReasonTabs summary={summary} value={attention} onChange={setAttention} />}
      action={isAdmin && summary && <QuietDaysButton quietDays={summary.quietDays} />}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          tone="success"
          title={t(attention === 'any' ? 'empty.title' : 'empty.noneOfThese')}
          message={t('empty.message')}
        />
      }
    />
  );
}
