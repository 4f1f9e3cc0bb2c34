import { signUpSchema } from '@punchline/rules/schemas/accounts';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSignUp } from '../../api/accounts.js';
import { useRegionOptions } from '../../api/organisation.js';
import EntryPage from '../../components/accounts/EntryPage.js';
import NewAccountFields from '../../components/accounts/NewAccountFields.js';
import DateField from '../../components/ui/DateField.js';
import Field from '../../components/ui/Field.js';
import SelectField from '../../components/ui/SelectField.js';
import SubmitButton from '../../components/ui/SubmitButton.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useServices } from '../../store/ServicesContext.js';

export default function SignUpScreen({ navigation }) {
  const { t } = useTranslation('accounts');
  const { timeZone, country, currency } = useServices().readLocale();
  const form = useSchemaForm(signUpSchema, {
    name: '',
    email: '',
    password: '',
    organisation: {
      name: '',
      workStart: '09:00',
      timeZone,
      country: country ?? undefined,
      currency: currency ?? undefined,
    },
  });
  const signUp = useSignUp(form);
  const regions = useRegionOptions();
  return (
    <EntryPage title={t('signUp.title')} subtitle={t('signUp.subtitle')} onBack={navigation.goBack}>
      <FormProvider {...form}>
        <NewAccountFields />
        <Field
          name="organisation.name"
          label={t('fields.organisation')}
          kind="name"
          icon="business-outline"
        />
        <Field
          name="organisation.timeZone"
          as={SelectField}
          label={t('fields.timeZone')}
          options={regions.data?.timeZones}
          fallback={timeZone}
        />
        <Field
          name="organisation.workStart"
          as={DateField}
          mode="time"
          label={t('fields.workStart')}
        />
        <SubmitButton write={signUp} label={t('signUp.submit')} />
      </FormProvider>
    </EntryPage>
  );
}
