import { profileSchema } from '@punchline/rules/schemas/accounts';
import { useTranslation } from 'react-i18next';
import { useChangeName } from '../../api/profile.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../store/SessionContext.js';
import Field from '../ui/Field.js';
import FormSheet from '../ui/FormSheet.js';

export default function NameSheet({ onClose }) {
  const { t } = useTranslation('accounts');
  const form = useSchemaForm(profileSchema, { name: useSession().user.name });
  const change = useChangeName({ form, onSuccess: onClose });
  return (
    <FormSheet title={t('profile.changeName')} form={form} write={change} onClose={onClose}>
      <Field name="name" label={t('fields.name')} kind="name" autoComplete="name" />
    </FormSheet>
  );
}
