import { SECOND } from '@punchline/rules/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useClockState } from '../../hooks/useClockState.js';
import { useClockTap } from '../../hooks/useClockTap.js';
import { useFormat } from '../../hooks/useFormat.js';
import { capitalised } from '../../locales/format.js';
import { useSession } from '../../store/SessionContext.js';
import DayStatusChip from '../attendance/DayStatusChip.js';
import HeroCard from '../ui/HeroCard.js';
import QueryState from '../ui/QueryState.js';
import Row from '../ui/Row.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';
import ClockButton from './ClockButton.js';
import ClockFace from './ClockFace.js';
import DayToFixCard from './DayToFixCard.js';
import TodaySessions from './TodaySessions.js';
import UnknownClockCard from './UnknownClockCard.js';
import UnsentTaps from './UnsentTaps.js';

export default function ClockCard() {
  const { t } = useTranslation('clock');
  const format = useFormat();
  const clock = useClockState(SECOND);
  const tap = useClockTap();
  const { expectedToClockIn } = useSession().user;
  if (!clock.data && clock.isFetched) return <UnknownClockCard onTap={tap} />;
  return (
    <QueryState query={clock} rows={2}>
      {({ today, now, leftOpenAt, dayToFix }) => (
        <Stack gap="md">
          <HeroCard>
            <Row spread wrap style={styles.top}>
              <Text variant="strong" color="onBrandMuted">
                {capitalised(format.day(today.date, 'long'))}
              </Text>
              {/* Someone who is about to clock in is not absent. */}
              {today.status !== 'absent' && <DayStatusChip status={today.status} />}
            </Row>
            {(expectedToClockIn || today.sessions.length > 0) && (
              <ClockFace today={today} now={now} />
            )}
            {leftOpenAt ? (
              <Stack gap="md">
                <Text color="onBrand" centered>
                  {t('leftOpen.question', { time: format.time(leftOpenAt) })}
                </Text>
                <ClockButton type="out" label={t('leftOpen.finish')} onTap={tap} />
                <ClockButton type="in" label={t('leftOpen.start')} onTap={tap} />
              </Stack>
            ) : (
              <ClockButton type={today.clockedIn ? 'out' : 'in'} onTap={tap} />
            )}
            <TodaySessions today={today} />
          </HeroCard>
          <UnsentTaps state="refused" />
          {dayToFix && !leftOpenAt && <DayToFixCard day={dayToFix} />}
        </Stack>
      )}
    </QueryState>
  );
}

// As high as the status chip, so that the button stays put when it appears.
const styles = StyleSheet.create({ top: { minHeight: 24 } });
