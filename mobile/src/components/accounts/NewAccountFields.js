import { useTranslation } from 'react-i18next';
import Field from '../ui/Field.js';
import EmailField from './EmailField.js';
import PasswordField from './PasswordField.js';

export default function NewAccountFields() {
  const { t } = useTranslation('accounts');
  return (
    <>
      <Field
        name="name"
        next="email"
        label={t('fields.name')}
        kind="name"
        icon="person-outline"
        autoComplete="name"
      />
      <EmailField next="password" />
      <PasswordField isNew />
    </>
  );
}
