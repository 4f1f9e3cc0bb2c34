import { scorecardQuery } from '@punchline/rules/schemas/leadReports';
import { fold } from '@punchline/rules/text';
import { validate } from '@punchline/rules/validate';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useScorecard, useScorecardDownload } from '../../api/leadReports.js';
import PersonScoreCard from '../../components/leadReports/PersonScoreCard.js';
import EmptyState from '../../components/ui/EmptyState.js';
import IconButton from '../../components/ui/IconButton.js';
import PagedList from '../../components/ui/PagedList.js';
import RangeField, { BOUNDED_PRESETS, presetRange } from '../../components/ui/RangeField.js';
import Screen from '../../components/ui/Screen.js';
import SearchField from '../../components/ui/SearchField.js';
import Text from '../../components/ui/Text.js';
import { useFormat } from '../../hooks/useFormat.js';

const SEARCH_FROM = 10;

export default function ScorecardScreen({ route }) {
  const { t } = useTranslation('leadReports');
  const today = useFormat().today();
  const period = BOUNDED_PRESETS.find((preset) => preset === route.params?.period) ?? 'last30Days';
  const [range, setRange] = useState(presetRange(period, today));
  const [search, setSearch] = useState('');
  const days = { from: range.from, to: range.to };
  const rangeError = validate(scorecardQuery, days, t).fields?.to;
  const query = useScorecard(days, { enabled: !rangeError });
  const download = useScorecardDownload();
  const rows = query.data?.rows;

  return (
    <Screen
      title={t('scorecard.title')}
      scroll={false}
      actions={
        <IconButton
          icon="share-outline"
          label={t('scorecard.export')}
          disabled={!rows || download.isPending}
          onPress={() => download.mutate({ ...days, format: 'csv' })}
        />
      }
    >
      <PagedList
        query={query}
        items={rows?.filter(({ name }) => fold(name).includes(fold(search)))}
        keyOf={(row) => row.userId}
        header={
          <>
            <RangeField
              value={range}
              onChange={setRange}
              presets={BOUNDED_PRESETS}
              error={rangeError}
            />
            {rows?.length >= SEARCH_FROM && (
              <SearchField label={t('scorecard.search')} value={search} onChange={setSearch} />
            )}
            <Text variant="caption" color="muted">
              {t('scorecard.basis')}
            </Text>
          </>
        }
        empty={<EmptyState icon="search" title={t('common:options.none')} />}
        renderItem={(row) => <PersonScoreCard row={row} {...days} />}
        {...(rangeError && { ListEmptyComponent: null })}
      />
    </Screen>
  );
}
