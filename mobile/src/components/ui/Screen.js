import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../constants/theme.js';
import { usePullToRefresh } from '../../hooks/usePullToRefresh.js';
import Header from './Header.js';
import OfflineStrip from './OfflineStrip.js';

// Room above the keyboard for the footer and the focused field's error.
const KEYBOARD_CLEARANCE = 120;

/**
 * A header with `actions`, an optional fixed `toolbar`, scrolling content and an optional fixed
 * `footer`. Content that scrolls by itself, such as a list, takes `scroll={false}`.
 */
export default function Screen({
  title,
  actions,
  toolbar,
  footer,
  scroll = true,
  refreshable = true,
  children,
}) {
  const styles = useStyles();
  const refreshControl = usePullToRefresh();
  const isTab = use(BottomTabBarHeightContext) !== undefined;
  const insets = useSafeAreaInsets();
  const bottomInset = isTab ? 0 : insets.bottom;
  return (
    <View role="main" style={[styles.page, { paddingBottom: bottomInset }]}>
      <Header title={title} actions={actions} canGoBack={!isTab} />
      <OfflineStrip />
      {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshable ? refreshControl : undefined}
        >
          <View style={styles.content}>{children}</View>
        </KeyboardAwareScrollView>
      ) : (
        children
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }} style={styles.footerBar}>
          <View style={styles.footer}>{footer}</View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, column, spacing }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  toolbar: {
    ...column,
    gap: spacing.md,
    paddingHorizontal: spacing.edge,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
  },
  content: { ...column, gap: spacing.edge, padding: spacing.edge, paddingTop: spacing.lg },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.page },
  footer: {
    ...column,
    gap: spacing.sm,
    paddingHorizontal: spacing.edge,
    paddingVertical: spacing.md,
  },
}));
