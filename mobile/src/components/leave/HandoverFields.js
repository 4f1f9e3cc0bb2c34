import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import ChoiceChips from '../ui/ChoiceChips.js';
import Field from '../ui/Field.js';
import IconBadge from '../ui/IconBadge.js';
import Row from '../ui/Row.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';

/** The follow-ups due during a leave, and the `choices` of what to do with them. */
export default function HandoverFields({ followUps, choices }) {
  const { count, leadCount, returnDate, items } = followUps;
  const { t } = useTranslation('leave');
  const format = useFormat();
  const handover = useWatch({ name: 'handover' });
  const offered = choices.filter((choice) => choice !== 'postpone' || returnDate);
  return (
    <Stack gap="md">
      <Text variant="strong">{t('handover.due', { count })}</Text>
      {items.map(({ id, leadName, note, dueAt }) => (
        <Row key={id} accessible gap="md">
          <IconBadge icon="alarm-outline" tone="warning" size={32} />
          <Stack grow>
            <Text numberOfLines={1}>{leadName}</Text>
            <Text variant="caption" color="muted" numberOfLines={2}>
              {[format.dateTime(dueAt), note].filter(Boolean).join(' · ')}
            </Text>
          </Stack>
        </Row>
      ))}
      {count > items.length && (
        <Text variant="caption" color="muted">
          {t('handover.more', { number: count - items.length })}
        </Text>
      )}
      <Field
        name="handover"
        as={ChoiceChips}
        label={t('handover.question')}
        options={offered.map((value) => ({ value, label: t(`handover.choices.${value}`) }))}
        hint={t(`handover.hints.${handover}`, {
          count: leadCount,
          date: returnDate && format.day(returnDate, 'long'),
        })}
      />
    </Stack>
  );
}
