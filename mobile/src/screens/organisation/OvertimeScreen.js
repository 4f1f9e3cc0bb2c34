import { useTranslation } from 'react-i18next';
import SettingsForm from '../../components/organisation/SettingsForm.js';
import { weekdayOptions } from '../../components/schedules/scheduleWords.js';
import Card from '../../components/ui/Card.js';
import Field from '../../components/ui/Field.js';
import SelectField from '../../components/ui/SelectField.js';
import SwitchedFields from '../../components/ui/SwitchedFields.js';
import Text from '../../components/ui/Text.js';
import { useFormat } from '../../hooks/useFormat.js';

export default function OvertimeScreen() {
  const { t } = useTranslation('organisation');
  const format = useFormat();
  return (
    <SettingsForm title={t('overtime.title')}>
      <Text color="muted">{t('overtime.intro')}</Text>
      <Card>
        <SwitchedFields
          name="dailyOvertimeHours"
          on={8}
          label={t('overtime.daily')}
          hint={t('overtime.dailyHint')}
        >
          <Field name="dailyOvertimeHours" label={t('overtime.dailyAfter')} kind="decimal" />
        </SwitchedFields>
      </Card>
      <Card>
        <SwitchedFields
          name="weeklyOvertimeHours"
          on={40}
          label={t('overtime.weekly')}
          hint={t('overtime.weeklyHint')}
        >
          <Field name="weeklyOvertimeHours" label={t('overtime.weeklyAfter')} kind="decimal" />
          <Field
            name="weekStartsOn"
            as={SelectField}
            label={t('overtime.weekStartsOn')}
            options={weekdayOptions(format, 'long')}
          />
        </SwitchedFields>
      </Card>
    </SettingsForm>
  );
}
