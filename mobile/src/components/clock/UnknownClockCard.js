import { OPPOSITE_TYPE } from '@punchline/rules/attendance/taps';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../hooks/useFormat.js';
import { CLOCK_LANE } from '../../outbox/clockTap.js';
import { useOutbox } from '../../store/OutboxContext.js';
import HeroCard from '../ui/HeroCard.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';
import ClockButton from './ClockButton.js';
import UnsentTaps from './UnsentTaps.js';

/** The clock of a phone that has yet to hear whether its person is in or out. */
export default function UnknownClockCard({ onTap }) {
  const { t } = useTranslation('clock');
  const format = useFormat();
  const last = useOutbox(CLOCK_LANE).entries.at(-1)?.body;
  const isFromToday = last && format.wallClock(last.at).date === format.today();
  const types = isFromToday ? [OPPOSITE_TYPE[last.type]] : ['in', 'out'];
  return (
    <Stack gap="md">
      <HeroCard>
        <Text color="onBrand" centered>
          {t('unknown')}
        </Text>
        {types.map((type) => (
          <ClockButton key={type} type={type} onTap={onTap} />
        ))}
      </HeroCard>
      <UnsentTaps state="pending" />
    </Stack>
  );
}
