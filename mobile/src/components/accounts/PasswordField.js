import { useTranslation } from 'react-i18next';
import Field from '../ui/Field.js';

export default function PasswordField({ isNew, ...props }) {
  const { t } = useTranslation('accounts');
  return (
    <Field
      name="password"
      label={t('fields.password')}
      hint={isNew ? t('fields.passwordHint') : undefined}
      kind="password"
      icon="lock-closed-outline"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      {...props}
    />
  );
}
