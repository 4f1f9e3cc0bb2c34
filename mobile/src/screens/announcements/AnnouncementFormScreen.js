import { announcementSchema } from '@punchline/rules/schemas/announcements';
import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { usePostAnnouncement } from '../../api/announcements.js';
import { useTeams } from '../../api/people.js';
import Field from '../../components/ui/Field.js';
import FormScreen from '../../components/ui/FormScreen.js';
import SelectField from '../../components/ui/SelectField.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';

const BLANK = { title: '', body: '', teamId: null };

export default function AnnouncementFormScreen() {
  const { t } = useTranslation('announcements');
  const form = useSchemaForm(announcementSchema, { ...BLANK, clientId: uuid() });
  const post = usePostAnnouncement({ form });
  const { data: teams = [] } = useTeams();
  const audiences = [
    { value: null, label: t('everyone') },
    ...teams.map(({ id, name }) => ({ value: id, label: name })),
  ];
  return (
    <FormScreen title={t('new')} form={form} write={post} submitLabel={t('post')}>
      <Field name="title" label={t('fields.title')} />
      <Field name="body" label={t('fields.body')} multiline />
      <Field
        name="teamId"
        as={SelectField}
        label={t('fields.audience')}
        hint={t('audienceHint')}
        options={audiences}
      />
    </FormScreen>
  );
}
