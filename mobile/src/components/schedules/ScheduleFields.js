import { isOvernight } from '@punchline/rules/attendance/shifts';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import Banner from '../ui/Banner.js';
import Card from '../ui/Card.js';
import DateField from '../ui/DateField.js';
import Field from '../ui/Field.js';
import Row from '../ui/Row.js';
import Stack from '../ui/Stack.js';
import SwitchedFields from '../ui/SwitchedFields.js';
import WorkdaysField from './WorkdaysField.js';

/** `children` go after the days and times, above the rarer options. */
export default function ScheduleFields({ children }) {
  const { t } = useTranslation('schedules');
  const overnight = isOvernight(useWatch());
  const field = (name) => ({ name, label: t(`fields.${name}`) });
  const time = (name) => ({ ...field(name), as: DateField, mode: 'time' });
  return (
    <>
      <Field {...field('name')} placeholder={t('namePlaceholder')} />
      <Field {...field('workdays')} as={WorkdaysField} />
      <Row gap="md" align="flex-start">
        <Stack grow>
          <Field {...time('start')} />
        </Stack>
        <Stack grow>
          <Field {...time('end')} />
        </Stack>
      </Row>
      {overnight && <Banner icon="moon" message={t('overnight')} />}
      {children}
      <Card>
        <SwitchedFields
          name="breakMin"
          on={30}
          off={0}
          resets="breakAfterHours"
          label={t('break.label')}
          hint={t('break.hint')}
        >
          <Field {...field('breakMin')} kind="integer" />
          <Field {...field('breakAfterHours')} kind="decimal" />
        </SwitchedFields>
      </Card>
      {!overnight && (
        <Card>
          <SwitchedFields name="turnover" on="04:00" label={t('late.label')} hint={t('late.hint')}>
            <Field {...time('turnover')} />
          </SwitchedFields>
        </Card>
      )}
    </>
  );
}
