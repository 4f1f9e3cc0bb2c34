import { useTranslation } from 'react-i18next';
import { useRegionOptions } from '../../api/organisation.js';
import SettingsForm from '../../components/organisation/SettingsForm.js';
import WorkingWeekFields from '../../components/organisation/WorkingWeekFields.js';
import Field from '../../components/ui/Field.js';
import Section from '../../components/ui/Section.js';
import SelectField from '../../components/ui/SelectField.js';
import SwitchField from '../../components/ui/SwitchField.js';
import { useSession } from '../../store/SessionContext.js';

export default function OrganisationSettingsScreen() {
  const { t } = useTranslation('organisation');
  const { organisation } = useSession();
  const regions = useRegionOptions().data;
  const field = (name) => ({ name, label: t(`fields.${name}`) });
  const choice = (name) => ({ ...field(name), as: SelectField, fallback: organisation[name] });
  const otherSettings = (
    <>
      <Section title={t('sections.business')}>
        <Field {...field('name')} kind="name" />
        <Field {...choice('country')} options={regions?.countries} />
        <Field {...choice('currency')} options={regions?.currencies} hint={t('hints.currency')} />
      </Section>
      <Section title={t('sections.requests')}>
        <Field {...field('annualLeaveDays')} kind="decimal" hint={t('hints.annualLeaveDays')} />
        <Field
          {...field('supervisorsApproveCorrections')}
          as={SwitchField}
          hint={t('hints.supervisorsApproveCorrections')}
        />
      </Section>
    </>
  );
  return (
    <SettingsForm title={t('title')} otherSettings={otherSettings}>
      <Section title={t('sections.day')}>
        <WorkingWeekFields />
        <Field {...field('lateGraceMin')} kind="integer" hint={t('hints.lateGraceMin')} />
        <Field {...choice('timeZone')} options={regions?.timeZones} />
      </Section>
    </SettingsForm>
  );
}
