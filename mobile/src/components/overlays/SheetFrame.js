import { useLayoutEffect, useState } from 'react';
import { Animated, Keyboard, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IsSheetShownContext, useAnimatedNumber } from '../../hooks/index.js';
import { createStyles, useTheme } from '../../theme/index.js';
import { Text } from '../base/Text.js';
import { IconButton } from '../buttons/IconButton.js';
import { InputScope } from '../inputs/InputScope.js';
import { SheetErrorScope } from './SheetErrorScope.js';

const MODAL_DISMISSAL_MS = 60;
const ORIENTATIONS = ['portrait', 'landscape'];

let lastDismissalTime = -Infinity;

/** iOS drops a Modal that is presented while another is being dismissed, so a new one waits for that to end. */
function useCanPresent() {
  const [canPresent, setCanPresent] = useState(false);
  useLayoutEffect(() => {
    Keyboard.dismiss();
    const mustWait = performance.now() - lastDismissalTime < MODAL_DISMISSAL_MS;
    const timer = mustWait ? setTimeout(() => setCanPresent(true), MODAL_DISMISSAL_MS) : undefined;
    setCanPresent(!mustWait);
    return () => {
      clearTimeout(timer);
      lastDismissalTime = performance.now();
    };
  }, []);
  return canPresent;
}

/** Draws an open sheet. `nestedModal` is rendered inside the Modal, which is the only way iOS stacks two. */
export function SheetFrame({
  title,
  subtitle,
  onClose,
  footer,
  scroll = true,
  isPadded = true,
  isCovered,
  nestedModal,
  children,
}) {
  const styles = useStyles();
  const { isWide } = useTheme();
  const insets = useSafeAreaInsets();
  const canPresent = useCanPresent();
  const [isShown, setIsShown] = useState(false);
  const progress = useAnimatedNumber(canPresent ? 1 : 0);
  const translateY = progress.interpolate({ inputRange: [0, 1], outputRange: [isWide ? 12 : 120, 0] });
  if (!canPresent) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      aria-label={title}
      // react-native-web drops the role of a covered modal but leaves its content readable.
      aria-hidden={Platform.OS === 'web' && isCovered}

      onRequestClose={onClose}
      onShow={() => setIsShown(true)}
    >
      <Animated.View style={[styles.backdrop, { opacity: progress }]} />
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View style={[styles.positioner, { paddingTop: insets.top + 64 }]}>
          <Animated.View
            onAccessibilityEscape={onClose}
            style={[
              styles.panel,
              !scroll && styles.tallPanel,
              { paddingBottom: (isWide ? 0 : insets.bottom) + 16, transform: [{ translateY }] },
            ]}
          >
            <View style={styles.header}>
              <View style={styles.titles}>
                <Text variant="title" role="heading" aria-level={2}>
                  {title}
                </Text>
                {subtitle ? (
                  <Text variant="small" tone="secondary">
                    {subtitle}
                  </Text>
                ) : null}
              </View>
              <IconButton icon="close" label="Close" tone="secondary" onPress={onClose} />
            </View>
            <IsSheetShownContext value={isShown}>
              <SheetErrorScope>
                <InputScope>
                  {scroll ? (
                    <ScrollView
                      keyboardShouldPersistTaps="handled"
                      alwaysBounceVertical={false}
                      contentContainerStyle={isPadded && styles.content}
                    >
                      {children}
                    </ScrollView>
                  ) : (
                    <View style={styles.fill}>{children}</View>
                  )}
                  {footer ? <View style={styles.footer}>{footer}</View> : null}
                </InputScope>
              </SheetErrorScope>
            </IsSheetShownContext>
          </Animated.View>
          {/* After the panel in the tree, so that keyboard focus starts inside the panel. */}
          <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        </View>
      </KeyboardAvoidingView>
      {nestedModal}
    </Modal>
  );
}

const useStyles = createStyles(({ colors, isWide }) => ({
  fill: { flex: 1 },
  backdrop: { position: 'absolute', width: '100%', height: '100%', backgroundColor: colors.backdrop },
  positioner: {
    flex: 1,
    alignItems: 'center',
    justifyContent: isWide ? 'center' : 'flex-end',
    paddingBottom: isWide ? 64 : 0,
    overflow: 'hidden',
  },
  panel: {
    zIndex: 1,
    flexShrink: 1,
    width: '100%',
    backgroundColor: colors.card,
    boxShadow: `0 0 32px ${colors.shadow}`,
    ...(isWide
      ? { maxWidth: 500, borderRadius: 20, paddingHorizontal: 8 }
      : { maxWidth: 640, borderTopLeftRadius: 24, borderTopRightRadius: 24 }),
  },
  tallPanel: { flexBasis: 720 },
  header: { flexDirection: 'row', gap: 8, paddingLeft: 16, paddingRight: 8, paddingTop: 12, paddingBottom: 8 },
  titles: { flex: 1, gap: 4, paddingTop: 9 },
  content: { gap: 12, paddingHorizontal: 16, paddingVertical: 4 },
  footer: { gap: 8, paddingHorizontal: 16, paddingTop: 12 },
}));
