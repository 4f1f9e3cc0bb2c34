import { useTranslation } from 'react-i18next';
import { DAY_STATUS_TONES } from '../../constants/colors.js';
import { themedStyles } from '../../constants/theme.js';
import { useFormat } from '../../hooks/useFormat.js';
import { DAY_FIGURES } from '../attendance/FigureTiles.js';
import Avatar from '../ui/Avatar.js';
import ListRow from '../ui/ListRow.js';
import Row from '../ui/Row.js';
import Stack from '../ui/Stack.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';

export default function MonthRow({ row, onPress }) {
  const styles = useStyles();
  const { t } = useTranslation('reports');
  const format = useFormat();
  return (
    <Touchable onPress={onPress}>
      <ListRow
        leading={<Avatar name={row.name} />}
        title={row.name}
        detail={row.overtimeHours > 0 && t('overtime', { hours: format.number(row.overtimeHours) })}
        trailing={<Text variant="heading">{t('hours', { hours: format.number(row.hours) })}</Text>}
      >
        {row.unresolved > 0 && (
          <Text variant="chip" color="warning">
            {t('unresolved', { count: row.unresolved })}
          </Text>
        )}
      </ListRow>
      <Row gap="xs" style={styles.figures}>
        {DAY_FIGURES.map((name) => (
          <Stack key={name} grow>
            <Text variant="strong" color={row[name] ? DAY_STATUS_TONES[name] : 'muted'} centered>
              {format.number(row[name])}
            </Text>
            <Text variant="caption" color="muted" centered>
              {t(`common:dayStatus.${name}`)}
            </Text>
          </Stack>
        ))}
      </Row>
    </Touchable>
  );
}

const useStyles = themedStyles(({ colors, spacing }) => ({
  figures: { padding: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
}));
