import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWebForms } from '../../api/leadForms.js';
import WebFormSheet from '../../components/leadForms/WebFormSheet.js';
import Card from '../../components/ui/Card.js';
import Chip from '../../components/ui/Chip.js';
import EmptyState from '../../components/ui/EmptyState.js';
import IconButton from '../../components/ui/IconButton.js';
import ListRow from '../../components/ui/ListRow.js';
import PagedList from '../../components/ui/PagedList.js';
import Screen from '../../components/ui/Screen.js';

export default function WebFormsScreen({ navigation }) {
  const { t } = useTranslation('leadForms');
  const [isAdding, setAdding] = useState(false);
  const add = () => setAdding(true);
  const open = ({ id }) => navigation.navigate('WebForm', { id });
  return (
    <Screen
      title={t('title')}
      scroll={false}
      actions={<IconButton icon="add" label={t('new')} onPress={add} />}
    >
      <PagedList
        query={useWebForms()}
        empty={
          <EmptyState
            icon="globe-outline"
            title={t('empty.title')}
            message={t('empty.message')}
            action={{ label: t('empty.action'), icon: 'add', onPress: add }}
          />
        }
        renderItem={({ id, name, teamName, enquiryCount, active }) => (
          <Card flush>
            <ListRow
              icon="globe-outline"
              tone={active ? 'primary' : 'neutral'}
              title={name}
              detail={`${teamName ?? t('noTeam')} · ${t('enquiries', { count: enquiryCount })}`}
              trailing={active ? undefined : <Chip label={t('off')} />}
              onPress={() => open({ id })}
            />
          </Card>
        )}
      />
      {isAdding && <WebFormSheet onSaved={open} onClose={() => setAdding(false)} />}
    </Screen>
  );
}
