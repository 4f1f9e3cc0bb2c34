import { MONDAY_TO_FRIDAY } from '@punchline/rules/attendance/shifts';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useScheduleAssignment, useSchedules } from '../../api/schedules.js';
import { useFormat } from '../../hooks/useFormat.js';
import { describeTimes, describeWorkdays } from '../schedules/scheduleWords.js';
import DateField from '../ui/DateField.js';
import Field from '../ui/Field.js';
import PickerBox from '../ui/PickerBox.js';

/** The days that the business works. Its start time counts only while no schedule covers everyone. */
export default function WorkingWeekFields() {
  const { t } = useTranslation('organisation');
  const navigation = useNavigation();
  const format = useFormat();
  const hasSchedules = useSchedules().data?.length > 0;
  const assignment = useScheduleAssignment({}).data;
  const schedule = assignment?.schedule;
  const week = schedule
    ? `${describeWorkdays(schedule, format)} · ${describeTimes(schedule, format)}`
    : describeWorkdays({ workdays: MONDAY_TO_FRIDAY }, format);
  return (
    <>
      <PickerBox
        label={t('fields.workdays')}
        hint={t('hints.workdays')}
        shown={assignment && week}
        icon="chevron-forward"
        onPress={() => navigation.navigate('Schedules')}
      />
      {!schedule && (
        <Field
          name="workStart"
          as={DateField}
          mode="time"
          label={t('fields.workStart')}
          hint={hasSchedules ? t('hints.workStart') : undefined}
        />
      )}
    </>
  );
}
