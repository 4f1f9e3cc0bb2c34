import { LEAD_SOURCES, newLeadSchema } from '@punchline/rules/schemas/leads';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useCreateLead } from '../../api/leads.js';
import ChoiceChips from '../../components/ui/ChoiceChips.js';
import Field from '../../components/ui/Field.js';
import FormScreen from '../../components/ui/FormScreen.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

const BLANK = {
  name: '',
  company: '',
  phone: '',
  email: '',
  source: 'other',
  value: '',
  notes: '',
};

export default function LeadFormScreen() {
  const { t } = useTranslation('leads');
  const form = useSchemaForm(newLeadSchema, { ...BLANK, clientId: uuid() });
  const create = useCreateLead({ form });
  const sources = LEAD_SOURCES.map((value) => ({ value, label: t(`sources.${value}`) }));
  return (
    <FormScreen title={t('new')} form={form} write={create}>
      <Field name="name" label={t('fields.name')} kind="name" />
      <Field name="company" label={t('fields.company')} kind="name" />
      <Field name="phone" label={t('fields.phone')} kind="phone" />
      <Field name="email" label={t('fields.email')} kind="email" />
      <Field name="source" as={ChoiceChips} label={t('fields.source')} options={sources} />
      <Field name="value" label={t('fields.value')} kind="decimal" />
      <Field name="notes" label={t('fields.notes')} multiline />
    </FormScreen>
  );
}
