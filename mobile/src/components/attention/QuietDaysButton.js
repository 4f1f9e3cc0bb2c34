import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import IconButton from '../ui/IconButton.js';
import QuietDaysSheet from './QuietDaysSheet.js';

export default function QuietDaysButton({ quietDays }) {
  const { t } = useTranslation('attention');
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton icon="settings-outline" label={t('quiet.title')} onPress={() => setOpen(true)} />
      {isOpen && <QuietDaysSheet quietDays={quietDays} onClose={() => setOpen(false)} />}
    </>
  );
}
