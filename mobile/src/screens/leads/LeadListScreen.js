import { leadFiltersSchema } from '@punchline/rules/schemas/leads';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import LeadBrowser from '../../components/leads/LeadBrowser.js';
import EmptyState from '../../components/ui/EmptyState.js';

const filtersIn = (params = {}) =>
  Object.fromEntries(
    Object.entries(params).filter(([name, value]) => value && name in leadFiltersSchema.shape),
  );

/** The leads behind a figure or a person. Its params are `title`, `selectAll` and any filters. */
export default function LeadListScreen({ route: { params } }) {
  const { t } = useTranslation('leads');
  const preset = useMemo(() => filtersIn(params), [params]);
  return (
    <LeadBrowser
      title={params?.title ?? t('common:tabs.Leads')}
      preset={preset}
      selectAll={params?.selectAll}
      empty={
        <EmptyState icon="briefcase-outline" title={t('list.none')} message={t('list.noneHint')} />
      }
    />
  );
}
