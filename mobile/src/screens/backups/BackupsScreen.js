import { useTranslation } from 'react-i18next';
import { useBackupStatus, useOrganisationDownload } from '../../api/backups.js';
import Banner from '../../components/ui/Banner.js';
import Button from '../../components/ui/Button.js';
import Card from '../../components/ui/Card.js';
import ListRow from '../../components/ui/ListRow.js';
import QueryState from '../../components/ui/QueryState.js';
import Screen from '../../components/ui/Screen.js';
import Section from '../../components/ui/Section.js';
import Text from '../../components/ui/Text.js';
import { useFormat } from '../../hooks/useFormat.js';

export default function BackupsScreen() {
  const { t } = useTranslation('backups');
  const format = useFormat();
  const status = useBackupStatus();
  const download = useOrganisationDownload();
  return (
    <Screen title={t('title')}>
      <QueryState query={status} rows={1}>
        {({ lastBackupAt, overdue }) => (
          <>
            <Card flush>
              <ListRow
                icon={overdue ? 'alert-circle' : 'shield-checkmark'}
                tone={overdue ? 'danger' : 'success'}
                title={
                  lastBackupAt ? t('last', { when: format.dateTime(lastBackupAt) }) : t('none')
                }
                detail={t('routine')}
              />
            </Card>
            {overdue && <Banner tone="danger" icon="warning" message={t('overdue')} />}
          </>
        )}
      </QueryState>
      <Section title={t('download.title')}>
        <Card>
          <Text color="muted">{t('download.message')}</Text>
          <Button
            icon="download-outline"
            label={t('download.action')}
            busy={download.isPending}
            onPress={() => download.mutate()}
          />
        </Card>
      </Section>
    </Screen>
  );
}
