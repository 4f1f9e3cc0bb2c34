import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isUnderWay } from '../../api/imports.js';
import { useDownload } from '../../api/useDownload.js';
import { useSession } from '../../store/SessionContext.js';
import Banner from '../ui/Banner.js';
import Button from '../ui/Button.js';
import ProgressBar from '../ui/ProgressBar.js';
import Screen from '../ui/Screen.js';
import Text from '../ui/Text.js';
import ImportSummaryCard from './ImportSummaryCard.js';
import UndoImportButton from './UndoImportButton.js';

export default function ImportResult({ record }) {
  const { id, state, total, created, duplicates, invalid, removed } = record;
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const { isAdmin } = useSession();
  const download = useDownload(`/lead-imports/${id}/refused`);
  const isBusy = isUnderWay(record);
  const progress =
    state === 'running'
      ? { done: created + duplicates + invalid, total }
      : { done: removed, total: created };
  const openLeads = () => navigation.popTo('Tabs', { screen: 'Leads' });

  function describeUndo() {
    const deleted = t('undo.removed', { count: removed });
    return removed < created
      ? `${deleted} ${t('undo.kept', { count: created - removed })}`
      : deleted;
  }

  return (
    <Screen
      title={t('resultTitle')}
      footer={!isBusy && <Button label={t('seeLeads')} onPress={openLeads} />}
    >
      <ImportSummaryCard record={record} counts={{ created, duplicates, invalid }}>
        {isBusy && (
          <>
            <ProgressBar share={progress.done / progress.total} />
            <Text variant="caption" color="muted">
              {t('progress', progress)}
            </Text>
          </>
        )}
      </ImportSummaryCard>
      {state === 'failed' && <Banner tone="danger" icon="alert-circle" message={t('failed')} />}
      {state === 'undone' && <Banner message={describeUndo()} />}
      {!isBusy && duplicates + invalid > 0 && (
        <Button
          variant="soft"
          icon="download-outline"
          label={t('downloadRefused')}
          busy={download.isPending}
          onPress={() => download.mutate()}
        />
      )}
      {isAdmin && created > 0 && ['done', 'failed'].includes(state) && <UndoImportButton id={id} />}
    </Screen>
  );
}
