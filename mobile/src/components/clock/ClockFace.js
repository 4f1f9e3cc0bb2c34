import { HOUR, toIso } from '@punchline/rules/time';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormat } from '../../hooks/useFormat.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';
import { describeShift } from './describeShift.js';

const LONGEST_LARGE_FIGURE = 8;

function runningTime(sessions, now) {
  const lengthOf = (pair) => Math.max((pair.out?.at ?? now) - pair.in.at, 0);
  const total = sessions.reduce((sum, pair) => sum + lengthOf(pair), 0);
  return `${Math.floor(total / HOUR)}${toIso(total).slice(13, 19)}`;
}

function readingOf(today, now, words) {
  const { t, format } = words;
  const last = today.sessions.at(-1);
  if (!last) {
    const plan = today.leave === 1 ? t('face.onLeave') : describeShift(today, words);
    return [t('face.out'), format.time(now), plan];
  }
  if (!last.out) {
    const since = t('face.since', { time: format.time(last.in.at) });
    return [t('face.worked'), runningTime(today.sessions, now), since];
  }
  const note = today.breakMs
    ? t('face.afterBreak', { length: format.duration(today.breakMs) })
    : t('face.outAt', { time: format.time(last.out.at) });
  return [t('face.worked'), format.duration(today.workedMs), note];
}

/** The time of day before work, a running timer during it, and the day's total after it. */
export default function ClockFace({ today, now }) {
  const { t } = useTranslation('clock');
  const [label, figure, note] = readingOf(today, now, { t, format: useFormat() });
  return (
    <Stack accessible role="timer">
      <Text variant="label" color="onBrandMuted" centered>
        {label}
      </Text>
      <Text
        variant="display"
        color="onBrand"
        centered
        maxFontSizeMultiplier={1.2}
        style={[styles.figure, figure.length <= LONGEST_LARGE_FIGURE && styles.large]}
      >
        {figure}
      </Text>
      <Text color="onBrandMuted" centered>
        {note}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({ figure: { lineHeight: 56 }, large: { fontSize: 46 } });
