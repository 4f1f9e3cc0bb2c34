import { CODE_MINUTES } from '@punchline/rules/schemas/accounts';
import { useTranslation } from 'react-i18next';
import Field from '../ui/Field.js';

export default function MailedCodeField() {
  const { t } = useTranslation('accounts');
  return (
    <Field
      name="code"
      label={t('code.label')}
      hint={t('code.hint', { minutes: CODE_MINUTES })}
      kind="integer"
      icon="keypad-outline"
      autoComplete="one-time-code"
    />
  );
}
