import { useTranslation } from 'react-i18next';
import { useLeads } from '../../api/leads.js';
import LeadStatusChip from '../../components/leads/LeadStatusChip.js';
import Avatar from '../../components/ui/Avatar.js';
import Card from '../../components/ui/Card.js';
import EmptyState from '../../components/ui/EmptyState.js';
import IconButton from '../../components/ui/IconButton.js';
import ListRow from '../../components/ui/ListRow.js';
import PagedList from '../../components/ui/PagedList.js';
import Screen from '../../components/ui/Screen.js';

export default function LeadsScreen({ navigation }) {
  const { t } = useTranslation('leads');
  const leads = useLeads();
  const add = () => navigation.navigate('LeadForm');
  return (
    <Screen
      title={t('common:tabs.Leads')}
      scroll={false}
      actions={<IconButton icon="add" label={t('new')} onPress={add} />}
    >
      <PagedList
        query={leads}
        empty={
          <EmptyState
            icon="briefcase-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('add'), icon: 'add', onPress: add }}
          />
        }
        renderItem={(lead) => (
          <Card flush>
            <ListRow
              leading={<Avatar name={lead.name} />}
              title={lead.name}
              detail={lead.company}
              trailing={<LeadStatusChip statusId={lead.statusId} />}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
