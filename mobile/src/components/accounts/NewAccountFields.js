import { useTranslation } from 'react-i18next';
import Field from '../ui/Field.js';

export default function NewAccountFields() {
  const { t } = useTranslation('accounts');
  return (
    <>
      <Field
        name="name"
        label={t('fields.name')}
        kind="name"
        icon="person-outline"
        autoComplete="name"
      />
      <Field
        name="email"
        label={t('fields.email')}
        kind="email"
        icon="mail-outline"
        autoComplete="email"
      />
      <Field
        name="password"
        label={t('fields.password')}
        hint={t('fields.passwordHint')}
        kind="password"
        icon="lock-closed-outline"
        autoComplete="new-password"
      />
    </>
  );
}
