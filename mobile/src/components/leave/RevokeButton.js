import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../ui/Button.js';
import RevokeSheet from './RevokeSheet.js';

export default function RevokeButton({ request }) {
  const { t } = useTranslation('leave');
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        variant="soft"
        tone="danger"
        label={t('revoke.title')}
        onPress={() => setOpen(true)}
      />
      {open && <RevokeSheet request={request} onClose={() => setOpen(false)} />}
    </>
  );
}
