import { useTranslation } from 'react-i18next';
import Field from '../ui/Field.js';

export default function EmailField(props) {
  const { t } = useTranslation('accounts');
  return (
    <Field
      name="email"
      label={t('fields.email')}
      kind="email"
      icon="mail-outline"
      autoComplete="email"
      {...props}
    />
  );
}
