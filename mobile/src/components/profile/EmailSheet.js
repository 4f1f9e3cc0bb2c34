import { emailChangeSchema } from '@punchline/rules/schemas/accounts';
import { useTranslation } from 'react-i18next';
import { useChangeEmail } from '../../api/profile.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../store/SessionContext.js';
import EmailField from '../accounts/EmailField.js';
import PasswordField from '../accounts/PasswordField.js';
import FormSheet from '../ui/FormSheet.js';

export default function EmailSheet({ onClose }) {
  const { t } = useTranslation('accounts');
  const form = useSchemaForm(emailChangeSchema, { email: useSession().user.email, password: '' });
  const change = useChangeEmail({ form, onSuccess: onClose });
  return (
    <FormSheet title={t('profile.changeEmail')} form={form} write={change} onClose={onClose}>
      <EmailField next="password" hint={t('profile.emailHint')} />
      <PasswordField label={t('fields.currentPassword')} />
    </FormSheet>
  );
}
