import { QUICK_TIMES } from '@punchline/rules/reminders';
import { toIso } from '@punchline/rules/time';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { useNow } from '../../hooks/useNow.js';
import { useSession } from '../../store/SessionContext.js';
import ChoiceChips from '../ui/ChoiceChips.js';
import DateField from '../ui/DateField.js';
import Stack from '../ui/Stack.js';

/** When to follow up: an ISO instant or, unless `required`, null. */
export default function FollowUpField({ label, value, onChange, error, required }) {
  const { t } = useTranslation('reminders');
  const { utcOffsets } = useSession().organisation;
  const format = useFormat();
  const now = useNow();
  const [quickChoice, setQuickChoice] = useState(null);
  const choices = [...(required ? [] : ['none']), ...Object.keys(QUICK_TIMES)];

  function toPicker(instant) {
    const { date, time } = format.wallClock(instant);
    return `${date}T${time}`;
  }

  function chooseQuickly(choice) {
    setQuickChoice(choice);
    onChange(toIso(QUICK_TIMES[choice]?.(utcOffsets, Date.now())));
  }

  function pick(picked) {
    setQuickChoice(null);
    onChange(toIso(format.instantOf(...picked.split('T'))));
  }

  return (
    <Stack gap="lg">
      <ChoiceChips
        label={label ?? t('fields.when')}
        options={choices.map((choice) => ({ value: choice, label: t(`quick.${choice}`) }))}
        value={value ? quickChoice : 'none'}
        onChange={chooseQuickly}
      />
      <DateField
        mode="datetime"
        label={t('fields.dueAt')}
        value={value && toPicker(value)}
        min={toPicker(now)}
        onChange={pick}
        error={error}
      />
    </Stack>
  );
}
