import { BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, use, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { themedStyles } from '../../constants/theme.js';
import { useConfirmDiscard } from '../../hooks/useConfirmDiscard.js';
import { useServices } from '../../store/ServicesContext.js';
import Coverable, { CoverContext } from './Coverable.js';
import IconButton from './IconButton.js';
import Row from './Row.js';
import Text from './Text.js';

export const InSheetContext = createContext(false);

const FULL_HEIGHT = ['100%'];
const TOP_GAP = 32;

/**
 * Open for as long as it is rendered: `{open && <Sheet onClose={…} />}`. A `tall` one keeps its
 * height while its content changes, and one that `hasEdits` asks before it closes. Its children
 * are drawn at the app's root, out of reach of the screen's own contexts.
 */
export default function Sheet({ title, tall, hasEdits, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const confirmDiscard = useConfirmDiscard();
  const { t } = useTranslation();
  const { onBackButton } = useServices();
  const cover = use(CoverContext);
  const modal = useRef(null);
  const latestClose = useRef(null);

  useEffect(() => {
    latestClose.current = async () => {
      if (!hasEdits || (await confirmDiscard())) onClose();
    };
    return () => {
      latestClose.current = null;
    };
  });
  const close = useCallback(() => latestClose.current?.(), []);

  useEffect(() => {
    const sheet = modal.current;
    // A sheet makes room only for the keyboard of its own fields.
    Keyboard.dismiss();
    sheet.present();
    // Merely unmounted, a sheet that has not begun to slide in would stay open for good.
    return () => sheet.dismiss();
  }, []);
  useEffect(() => onBackButton(close), [close, onBackButton]);
  useEffect(() => cover(), [cover]);

  const renderBackdrop = useCallback(
    ({ style }) => (
      <Pressable aria-hidden tabIndex={-1} onPress={close} style={[style, styles.backdrop]} />
    ),
    [close, styles],
  );

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      enableDynamicSizing={!tall}
      enablePanDownToClose={!hasEdits}
      snapPoints={tall ? FULL_HEIGHT : undefined}
      topInset={insets.top + TOP_GAP}
      keyboardBlurBehavior="restore"
      backdropComponent={renderBackdrop}
      backgroundComponent={Background}
      backgroundStyle={styles.background}
      handleComponent={null}
      onDismiss={close}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Coverable
          onAccessibilityEscape={close}
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { marginBottom: insets.bottom }]}
        >
          <View style={styles.handle} />
          <Row spread>
            <Text role="heading" aria-level={2} variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('actions.close')} onPress={close} />
          </Row>
          <InSheetContext value>{children}</InSheetContext>
        </Coverable>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

// The library's own background announces itself as a slider.
const Background = ({ style }) => <View style={style} />;

const useStyles = themedStyles(({ colors, column, radii, spacing }) => ({
  backdrop: { backgroundColor: colors.scrim },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.page,
    // In the dark, a sheet is nearly the colour of its backdrop.
    boxShadow: `0 -1px 0 ${colors.fieldBorder}`,
  },
  content: { ...column, gap: spacing.lg, padding: spacing.edge, paddingTop: spacing.sm },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginBottom: -spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.fieldBorder,
  },
  title: { flexShrink: 1 },
}));
