import { useTranslation } from 'react-i18next';
import { useLeadCount, useLeads } from '../../api/leads.js';
import { useNow } from '../../hooks/useNow.js';
import LeadTransferButton from '../imports/LeadTransferButton.js';
import EmptyState from '../ui/EmptyState.js';
import IconButton from '../ui/IconButton.js';
import PagedList from '../ui/PagedList.js';
import Screen from '../ui/Screen.js';
import LeadListHeader from './LeadListHeader.js';
import LeadRow from './LeadRow.js';
import LeadToolbar from './LeadToolbar.js';
import SelectionBar from './SelectionBar.js';
import { useFiltering } from './useFiltering.js';
import { useSelection } from './useSelection.js';

/**
 * A whole screen of the leads that match `preset`, to search, filter, export and select from. Any
 * `tabs` take the place of the status tabs.
 */
export default function LeadBrowser({
  title,
  preset,
  selectAll,
  offersImport,
  tabs,
  action,
  empty,
}) {
  const { t } = useTranslation('leads');
  const now = useNow();
  const filtering = useFiltering(preset);
  const { filters } = filtering;
  const { query, items, savedCopy } = useLeads(filters);
  const isPartial = Boolean(query.hasNextPage || query.isPlaceholderData);
  const counted = useLeadCount(filters, { enabled: isPartial });
  const total = isPartial ? counted.data?.count : items.length;
  const selection = useSelection(filters, total, selectAll);
  const hasNoLeads = query.isSuccess && !isPartial && total === 0 && !filtering.isNarrowed;

  const actions = selection.isActive ? (
    <IconButton icon="close" label={t('select.stop')} onPress={selection.stop} />
  ) : (
    <>
      {!hasNoLeads && <LeadTransferButton filters={filters} offersImport={offersImport} />}
      {action}
    </>
  );

  const nothingMatches = (
    <EmptyState
      icon="search-outline"
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      action={{ label: t('noMatch.clear'), variant: 'soft', onPress: filtering.clear }}
    />
  );

  const renderLead = (lead) => (
    <LeadRow
      lead={lead}
      isOverdue={Date.parse(lead.nextReminderAt) < now}
      checked={selection.isActive ? selection.has(lead.id) : undefined}
      onToggle={selection.toggle}
    />
  );

  return (
    <Screen
      title={selection.isActive ? t('select.count', { count: selection.count }) : title}
      scroll={false}
      actions={actions}
      toolbar={(tabs || !hasNoLeads) && <LeadToolbar filtering={filtering} tabs={tabs} />}
      footer={selection.isActive && <SelectionBar selection={selection} />}
    >
      <PagedList
        // Another search starts at the top.
        key={JSON.stringify(filters)}
        query={query}
        items={items}
        header={<LeadListHeader total={total} selection={selection} savedCopy={savedCopy} />}
        empty={filtering.isNarrowed ? nothingMatches : empty}
        renderItem={renderLead}
      />
    </Screen>
  );
}
