import { useTranslation } from 'react-i18next';
import { v4 as uuid } from 'uuid';
import { useClock, useClockTap } from '../../api/clock.js';
import { useFormat } from '../../hooks/useFormat.js';
import DayStatusChip from '../attendance/DayStatusChip.js';
import Button from '../ui/Button.js';
import HeroCard from '../ui/HeroCard.js';
import QueryState from '../ui/QueryState.js';
import Row from '../ui/Row.js';
import Text from '../ui/Text.js';

export default function ClockCard() {
  const { t } = useTranslation('clock');
  const format = useFormat();
  const clock = useClock();
  const tap = useClockTap();
  return (
    <QueryState query={clock} rows={1}>
      {({ date, status, clockedIn, sessions }) => (
        <HeroCard>
          <Row spread>
            <Text variant="strong" color="onBrandMuted">
              {format.day(date, 'long')}
            </Text>
            <DayStatusChip status={status} />
          </Row>
          <Text variant="figure" color="onBrand">
            {clockedIn ? t('inSince', { time: format.time(sessions.at(-1).in.at) }) : t('notIn')}
          </Text>
          <Button
            label={t(clockedIn ? 'clockOut' : 'clockIn')}
            icon={clockedIn ? 'log-out-outline' : 'log-in-outline'}
            tone={clockedIn ? 'danger' : 'success'}
            busy={tap.isPending}
            onPress={() => tap.mutate({ type: clockedIn ? 'out' : 'in', clientId: uuid() })}
          />
        </HeroCard>
      )}
    </QueryState>
  );
}
