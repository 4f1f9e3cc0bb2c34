import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Icon from '../components/ui/Icon.js';
import Text from '../components/ui/Text.js';
import Touchable from '../components/ui/Touchable.js';
import { themedStyles } from '../constants/theme.js';

export default function TabBar({ state, descriptors, navigation, insets }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {state.routes.map(({ key, name, params }, index) => {
          const isActive = index === state.index;
          const color = isActive ? 'onBrand' : 'onBrandMuted';
          const { icon } = descriptors[key].options;
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={isActive}
              onPress={() => navigation.navigate(name, params)}
              style={styles.tab}
            >
              <Icon name={isActive ? icon : `${icon}-outline`} size={22} color={color} />
              <Text
                variant="chip"
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={1.2}
                style={!isActive && styles.resting}
              >
                {t(`tabs.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = themedStyles(({ colors, column, sizes, spacing }) => ({
  bar: {
    borderTopLeftRadius: spacing.xl,
    borderTopRightRadius: spacing.xl,
    backgroundColor: colors.navy,
  },
  tabs: { ...column, flexDirection: 'row', paddingHorizontal: spacing.xs },
  tab: {
    flexGrow: 1,
    minWidth: 56,
    height: sizes.tabBar,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
  },
  resting: { fontWeight: '500' },
}));
