import { clockDayQuery } from '@punchline/rules/schemas/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDay } from '../../api/clock.js';
import DayFlags from '../../components/clock/DayFlags.js';
import DaySessions from '../../components/clock/DaySessions.js';
import DaySummaryCard from '../../components/clock/DaySummaryCard.js';
import UnsentTaps from '../../components/clock/UnsentTaps.js';
import CorrectionSheet from '../../components/corrections/CorrectionSheet.js';
import CorrectionTrail from '../../components/corrections/CorrectionTrail.js';
import DayRequests from '../../components/corrections/DayRequests.js';
import WhichTimeSheet from '../../components/corrections/WhichTimeSheet.js';
import RequestLeaveButton from '../../components/leave/RequestLeaveButton.js';
import Banner from '../../components/ui/Banner.js';
import Button from '../../components/ui/Button.js';
import QueryState from '../../components/ui/QueryState.js';
import Screen from '../../components/ui/Screen.js';
import { useFormat } from '../../hooks/useFormat.js';
import { capitalised } from '../../locales/format.js';
import { useSession } from '../../store/SessionContext.js';

const couldBeLeave = ({ isWorkday, leave, sessions, locked }) =>
  isWorkday && leave < 1 && sessions.length === 0 && !locked;

export default function DayScreen({ route }) {
  const { t } = useTranslation('corrections');
  const format = useFormat();
  const { user, isAdmin } = useSession();
  const { date, userId = user.id } = route.params;
  const query = useDay({ date, userId });
  const [isChoosing, setChoosing] = useState(false);
  const [target, setTarget] = useState(null);
  const day = query.data;
  const isRealDate = clockDayQuery.safeParse({ date }).success;
  const isOwn = userId === user.id;
  const onCorrect = day?.hasBegun && !day.locked && (isAdmin || isOwn) ? setTarget : undefined;
  return (
    <Screen
      title={isRealDate ? capitalised(format.day(date, 'long')) : t('common:tabs.Attendance')}
      footer={
        onCorrect && (
          <Button
            icon="create-outline"
            label={t(isAdmin ? 'correct' : 'request.ask')}
            onPress={() => setChoosing(true)}
          />
        )
      }
    >
      {isOwn && <UnsentTaps state="pending" />}
      <QueryState query={query}>
        {() => (
          <>
            <DaySummaryCard day={day} />
            {day.locked && <Banner icon="lock-closed" message={t('locked')} />}
            <DaySessions day={day} onCorrect={onCorrect} />
            {couldBeLeave(day) && (
              <RequestLeaveButton variant="soft" date={date} userId={isOwn ? undefined : userId} />
            )}
            <DayFlags flagged={day.flagged} onCorrect={onCorrect} />
            <DayRequests requests={day.requests} />
            <CorrectionTrail corrections={day.corrections} />
          </>
        )}
      </QueryState>
      {isChoosing && (
        <WhichTimeSheet day={day} onChoose={setTarget} onClose={() => setChoosing(false)} />
      )}
      {target && <CorrectionSheet day={day} target={target} onClose={() => setTarget(null)} />}
    </Screen>
  );
}
