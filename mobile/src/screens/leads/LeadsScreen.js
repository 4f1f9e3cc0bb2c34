import { useTranslation } from 'react-i18next';
import LeadBrowser from '../../components/leads/LeadBrowser.js';
import NoLeadsYet from '../../components/leads/NoLeadsYet.js';
import IconButton from '../../components/ui/IconButton.js';
import { useSession } from '../../store/SessionContext.js';

const EVERY_LEAD = {};

export default function LeadsScreen({ navigation }) {
  const { t } = useTranslation('leads');
  const { isManager } = useSession();
  const add = () => navigation.navigate('LeadForm');
  return (
    <LeadBrowser
      title={t('common:tabs.Leads')}
      preset={EVERY_LEAD}
      offersImport={isManager}
      action={<IconButton icon="add" label={t('new')} onPress={add} />}
      empty={<NoLeadsYet icon="briefcase-outline" message={t('empty.message')} />}
    />
  );
}
