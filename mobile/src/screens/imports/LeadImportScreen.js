import { useTranslation } from 'react-i18next';
import { useImport } from '../../api/imports.js';
import ImportPreview from '../../components/imports/ImportPreview.js';
import ImportResult from '../../components/imports/ImportResult.js';
import QueryState from '../../components/ui/QueryState.js';
import Screen from '../../components/ui/Screen.js';

export default function LeadImportScreen({ route }) {
  const { t } = useTranslation('imports');
  const query = useImport(route.params.id);
  if (query.data?.preview) return <ImportPreview record={query.data} />;
  if (query.data) return <ImportResult record={query.data} />;
  return (
    <Screen title={t('resultTitle')}>
      <QueryState query={query} />
    </Screen>
  );
}
