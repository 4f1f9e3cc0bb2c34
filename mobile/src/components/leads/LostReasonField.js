import { useTranslation } from 'react-i18next';
import ChoiceChips from '../ui/ChoiceChips.js';
import Stack from '../ui/Stack.js';
import TextField from '../ui/TextField.js';

const COMMON_REASONS = ['price', 'competitor', 'timing', 'silent'];

export default function LostReasonField(field) {
  const { t } = useTranslation('leads');
  const reasons = COMMON_REASONS.map((reason) => t(`lost.reasons.${reason}`));
  return (
    <Stack gap="md">
      <TextField label={t('lost.reason')} {...field} />
      <ChoiceChips
        hideLabel
        label={t('lost.common')}
        options={reasons.map((reason) => ({ value: reason, label: reason }))}
        value={field.value}
        onChange={field.onChange}
      />
    </Stack>
  );
}
