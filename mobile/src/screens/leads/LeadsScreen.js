import { useTranslation } from 'react-i18next';
import LeadBrowser from '../../components/leads/LeadBrowser.js';
import EmptyState from '../../components/ui/EmptyState.js';
import IconButton from '../../components/ui/IconButton.js';

const EVERY_LEAD = {};

export default function LeadsScreen({ navigation }) {
  const { t } = useTranslation('leads');
  const add = () => navigation.navigate('LeadForm');
  return (
    <LeadBrowser
      title={t('common:tabs.Leads')}
      preset={EVERY_LEAD}
      action={<IconButton icon="add" label={t('new')} onPress={add} />}
      empty={
        <EmptyState
          icon="briefcase-outline"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('add'), icon: 'add', onPress: add }}
        />
      }
    />
  );
}
