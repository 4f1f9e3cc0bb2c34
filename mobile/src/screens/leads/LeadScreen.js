import { useTranslation } from 'react-i18next';
import { isTemporary } from '../../api/client.js';
import { useLead } from '../../api/leads.js';
import LeadCards from '../../components/leads/LeadCards.js';
import IconButton from '../../components/ui/IconButton.js';
import QueryState from '../../components/ui/QueryState.js';
import Screen from '../../components/ui/Screen.js';

export default function LeadScreen({ navigation, route }) {
  const { t } = useTranslation('leads');
  const query = useLead(route.params.id);
  const edit = () => navigation.navigate('LeadForm', { id: query.data.id });
  const isShown = query.data && (!query.error || isTemporary(query.error));
  return (
    <Screen
      title={t('one')}
      actions={isShown && <IconButton icon="create-outline" label={t('edit')} onPress={edit} />}
    >
      <QueryState query={query}>
        {(lead) => <LeadCards key={route.params.id} lead={lead} />}
      </QueryState>
    </Screen>
  );
}
