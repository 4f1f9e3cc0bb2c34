import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { themedStyles } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';
import OutboxRow from '../outbox/OutboxRow.js';
import Icon from '../ui/Icon.js';
import Row from '../ui/Row.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';

/** The foot of the hero card, which opens the day. */
export default function TodaySessions({ today: { date, sessions } }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { t } = useTranslation('clock');
  const format = useFormat();
  if (sessions.length === 0) return null;
  return (
    <Touchable onPress={() => navigation.navigate('Day', { date })} style={styles.panel}>
      <Row spread>
        <Text variant="label" color="onBrandMuted">
          {t('todaySessions')}
        </Text>
        <Icon name="chevron-forward" size={16} color="onBrandMuted" />
      </Row>
      {sessions.map(({ in: start, out: end }) => (
        <OutboxRow key={start.at} entry={end?.entry ?? start.entry}>
          <Row spread wrap>
            <Text variant="strong" color="onBrand">
              {format.time(start.at)} – {end ? format.time(end.at) : t('now')}
            </Text>
            {end && <Text color="onBrandMuted">{format.duration(end.at - start.at)}</Text>}
          </Row>
        </OutboxRow>
      ))}
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, radii, spacing }) => ({
  panel: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.brandGlass,
  },
}));
