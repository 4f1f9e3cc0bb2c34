import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { spacing } from '../../constants/layout.js';
import Card from '../ui/Card.js';
import IconBadge from '../ui/IconBadge.js';
import Text from '../ui/Text.js';
import Touchable from '../ui/Touchable.js';

// Room for the longest word of any label, so large text gives fewer tiles to a row.
const NARROWEST_TILE = 88;
const WIDEST_TILE = 126;

/** A tile for each route: three to a row on a phone, more on a tablet. */
export default function MenuCard({ routes }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();
  const limits = { minWidth: NARROWEST_TILE * fontScale, maxWidth: WIDEST_TILE * fontScale };
  return (
    <Card flush style={styles.card}>
      {routes.map(({ name, menu }) => (
        <Touchable
          key={name}
          style={[styles.tile, limits]}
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
  card: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs },
  tile: {
    width: '33.3%',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.md,
  },
});
