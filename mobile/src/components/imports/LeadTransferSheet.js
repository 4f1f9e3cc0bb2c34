import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDownload } from '../../api/useDownload.js';
import Icon from '../ui/Icon.js';
import ListCard from '../ui/ListCard.js';
import ListRow from '../ui/ListRow.js';
import Sheet from '../ui/Sheet.js';
import Text from '../ui/Text.js';

const FORMAT_ICONS = { xlsx: 'grid-outline', csv: 'document-text-outline' };

/** Exports the leads that match `filters`, and may lead to the import. */
export default function LeadTransferSheet({ title, filters, offersImport, onClose }) {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const download = useDownload('/lead-export', { onSuccess: onClose });
  const preparing = download.isPending && download.variables.format;

  function openImport() {
    onClose();
    navigation.navigate('ImportLeads');
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Text color="muted">{t('transfer.hint')}</Text>
      <ListCard>
        {Object.entries(FORMAT_ICONS).map(([format, icon]) => (
          <ListRow
            key={format}
            icon={icon}
            tone="success"
            title={t(`transfer.${format}`)}
            disabled={download.isPending}
            trailing={
              preparing === format ? (
                <ActivityIndicator aria-label={t('common:loading')} />
              ) : (
                <Icon name="share-outline" size={18} />
              )
            }
            onPress={() => download.mutate({ ...filters, format })}
          />
        ))}
      </ListCard>
      {offersImport && (
        <ListCard>
          <ListRow icon="cloud-upload-outline" title={t('title')} onPress={openImport} />
        </ListCard>
      )}
    </Sheet>
  );
}
