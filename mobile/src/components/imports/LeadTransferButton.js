import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../ui/IconButton.js';
import LeadTransferSheet from './LeadTransferSheet.js';

export default function LeadTransferButton({ filters, offersImport }) {
  const { t } = useTranslation('imports');
  const [isOpen, setOpen] = useState(false);
  const title = t(offersImport ? 'transfer.title' : 'transfer.exportTitle');
  return (
    <>
      <IconButton
        icon={offersImport ? 'ellipsis-horizontal' : 'share-outline'}
        label={title}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <LeadTransferSheet
          title={title}
          filters={filters}
          offersImport={offersImport}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
