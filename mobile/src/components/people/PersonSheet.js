import { userChangeSchema } from '@punchline/rules/schemas/people';
import { useTranslation } from 'react-i18next';
import { useUpdatePerson } from '../../api/people.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import Field from '../ui/Field.js';
import FormSheet from '../ui/FormSheet.js';
import SwitchField from '../ui/SwitchField.js';
import PlaceFields from './PlaceFields.js';

export default function PersonSheet({ person, onClose }) {
  const { t } = useTranslation('people');
  const { id, name, role, teamId, expectedToClockIn } = person;
  const staffNumber = person.staffNumber ?? '';
  const form = useSchemaForm(userChangeSchema, {
    name,
    role,
    teamId,
    staffNumber,
    expectedToClockIn,
  });
  const update = useUpdatePerson({ form, onSuccess: onClose });

  // Sending the rest would undo what another Admin changed while this sheet was open.
  function saveEdited(values) {
    const edited = Object.entries(values).filter(([key]) => form.getFieldState(key).isDirty);
    update.mutate({ id, ...Object.fromEntries(edited) });
  }

  return (
    <FormSheet
      title={t('person.edit')}
      form={form}
      write={{ ...update, mutate: saveEdited }}
      onClose={onClose}
    >
      <Field name="name" label={t('person.name')} kind="name" />
      <PlaceFields teamName={person.teamName} />
      <Field
        name="staffNumber"
        label={t('person.staffNumber')}
        hint={t('person.staffNumberHint')}
        kind="code"
      />
      <Field
        name="expectedToClockIn"
        as={SwitchField}
        label={t('person.expected')}
        hint={t('person.expectedHint')}
      />
    </FormSheet>
  );
}
