import { joinSchema } from '@punchline/rules/schemas/accounts';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useJoin } from '../../api/accounts.js';
import EntryPage from '../../components/accounts/EntryPage.js';
import NewAccountFields from '../../components/accounts/NewAccountFields.js';
import Field from '../../components/ui/Field.js';
import SubmitButton from '../../components/ui/SubmitButton.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

export default function JoinFormScreen({ code, onBack }) {
  const { t } = useTranslation('accounts');
  const form = useSchemaForm(joinSchema, { code, name: '', email: '', password: '' });
  const join = useJoin(form);
  return (
    <EntryPage
      title={t('join.title')}
      subtitle={t(code ? 'join.linked' : 'join.subtitle')}
      onBack={onBack}
    >
      <FormProvider {...form}>
        <Field name="code" next="name" label={t('fields.code')} kind="code" icon="ticket-outline" />
        <NewAccountFields />
        <SubmitButton write={join} label={t('join.submit')} />
      </FormProvider>
    </EntryPage>
  );
}
