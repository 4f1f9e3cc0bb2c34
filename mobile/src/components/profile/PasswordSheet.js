import { passwordChangeSchema } from '@punchline/rules/schemas/accounts';
import { useTranslation } from 'react-i18next';
import { useChangePassword } from '../../api/profile.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import PasswordField from '../accounts/PasswordField.js';
import FormSheet from '../ui/FormSheet.js';
import Text from '../ui/Text.js';
import { showToast } from '../ui/toast.js';

export default function PasswordSheet({ onClose }) {
  const { t } = useTranslation('accounts');
  const form = useSchemaForm(passwordChangeSchema, { password: '', newPassword: '' });
  const change = useChangePassword({
    form,
    onSuccess() {
      onClose();
      showToast({ message: t('password.done') });
    },
  });
  return (
    <FormSheet title={t('password.title')} form={form} write={change} onClose={onClose}>
      <Text color="muted">{t('password.note')}</Text>
      <PasswordField next="newPassword" label={t('fields.currentPassword')} />
      <PasswordField isNew name="newPassword" label={t('fields.newPassword')} />
    </FormSheet>
  );
}
