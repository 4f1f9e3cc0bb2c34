import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../../constants/layout.js';
import Card from '../ui/Card.js';
import IconBadge from '../ui/IconBadge.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';

// Room for the longest word of any label, so large text gives fewer tiles to a row.
const NARROWEST_TILE = 106;
const MOST_COLUMNS = 5;

export default function MenuCard({ routes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, sizes.content) - 2 * spacing.edge;
  const columns = Math.min(Math.floor(room / (NARROWEST_TILE * fontScale)), MOST_COLUMNS) || 1;
  return (
    <Card flush style={styles.card}>
      {routes.map(({ name, menu }) => (
        <Touchable
          key={name}
          style={[styles.tile, { width: `${Math.floor(100 / columns)}%` }]}
          onPress={() => navigation.navigate(name)}
        >
          <IconBadge icon={menu.icon} />
          <Text variant="chip" centered>
            {t(menu.label)}
          </Text>
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', flexWrap: 'wrap', paddingVertical: spacing.xs },
  tile: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
