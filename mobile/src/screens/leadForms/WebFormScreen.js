import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWebForm } from '../../api/leadForms.js';
import DeleteWebFormButton from '../../components/leadForms/DeleteWebFormButton.js';
import SharingCards from '../../components/leadForms/SharingCards.js';
import WebFormCard from '../../components/leadForms/WebFormCard.js';
import WebFormSheet from '../../components/leadForms/WebFormSheet.js';
import IconButton from '../../components/ui/IconButton.js';
import QueryState from '../../components/ui/QueryState.js';
import Screen from '../../components/ui/Screen.js';

export default function WebFormScreen({ navigation, route }) {
  const { t } = useTranslation('leadForms');
  const query = useWebForm(route.params.id);
  const [isEditing, setEditing] = useState(false);
  return (
    <Screen
      title={t('one')}
      actions={
        query.data && (
          <IconButton icon="create-outline" label={t('edit')} onPress={() => setEditing(true)} />
        )
      }
    >
      <QueryState query={query}>
        {(webForm) => (
          <>
            <WebFormCard webForm={webForm} />
            <SharingCards webForm={webForm} />
            <DeleteWebFormButton webForm={webForm} onDeleted={() => navigation.goBack()} />
            {isEditing && <WebFormSheet webForm={webForm} onClose={() => setEditing(false)} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
