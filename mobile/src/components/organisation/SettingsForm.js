import { organisationChangeSchema } from '@punchline/rules/schemas/organisation';
import { useTranslation } from 'react-i18next';
import { useUpdateOrganisation } from '../../api/organisation.js';
import { useSchemaForm } from '../../hooks/useSchemaForm.js';
import { useSession } from '../../store/SessionContext.js';
import FormScreen from '../ui/FormScreen.js';
import { showToast } from '../ui/toast.js';
import EffectiveFromField from './EffectiveFromField.js';
import PreviewSheet from './PreviewSheet.js';

/** A screen of the organisation's settings. Its children are time rules, which apply from a chosen day. */
export default function SettingsForm({ title, children, otherSettings }) {
  const { t } = useTranslation('organisation');
  const { utcOffsets, ...settings } = useSession().organisation;
  const form = useSchemaForm(organisationChangeSchema, { ...settings, effectiveFrom: null });
  const update = useUpdateOrganisation({
    form,
    onSuccess: () => showToast({ message: t('saved') }),
  });
  return (
    <FormScreen title={title} form={form} write={update}>
      {children}
      {update.changesTimeRules && <EffectiveFromField />}
      {otherSettings}
      {update.preview && <PreviewSheet {...update.preview} />}
    </FormScreen>
  );
}
