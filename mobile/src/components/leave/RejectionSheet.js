import { useTranslation } from 'react-i18next';
import Field from '../ui/Field.js';
import FormSheet from '../ui/FormSheet.js';
import Text from '../ui/Text.js';

/** Asks why a request, for leave or a correction, is rejected. `name` is the person who made it. */
export default function RejectionSheet({ name, summary, ...sheet }) {
  const { t } = useTranslation('leave');
  return (
    <FormSheet
      title={t('review.reject')}
      submitLabel={t('common:actions.reject')}
      submitTone="danger"
      {...sheet}
    >
      <Text color="muted">{summary}</Text>
      <Field
        name="reviewNote"
        label={t('fields.reason')}
        hint={t('fields.readBy', { name })}
        multiline
      />
    </FormSheet>
  );
}
