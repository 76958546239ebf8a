import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState } from 'react';
import { View } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, useTheme } from '../../theme/index.js';
import { InputScope } from '../inputs/InputScope.js';
import { ScreenHeader } from './ScreenHeader.js';

const MAX_WIDTHS = { narrow: 420, form: 680, full: '100%' };

// Leaves the error under a focused field visible.
const FOCUSED_FIELD_CLEARANCE = 56;

/**
 * The frame of every screen: header, content and a footer that stays above the keyboard and the safe area.
 *
 * @param {boolean} [props.scroll] Pass false when the content scrolls by itself, as a DataList does.
 * @param {'narrow'|'form'|'full'} [props.width] The content's width in the wide layout. "narrow" is also centred.
 * @param {ReactNode} [props.leadingPane] Without `scroll`: a full-height pane beside the content and its footer.
 */
export function Screen({
  title,
  actions,
  hasHeader = true,
  onBack,
  scroll = true,
  scrollRef,
  scrollEnabled,
  width = scroll ? 'form' : 'full',
  leadingPane,
  footer,
  children,
}) {
  const styles = useStyles();
  const { isExtraWide, isWide } = useTheme();
  const insets = useSafeAreaInsets();
  const tabBarHeight = useContext(BottomTabBarHeightContext);
  const isAboveTabBar = tabBarHeight !== undefined && !isWide;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const isCentered = width === 'narrow';
  const widthStyle = [styles.column, { maxWidth: MAX_WIDTHS[width] }, (isCentered || !isWide) && styles.centeredColumn];

  const footerBar = footer ? (
    <View
      style={[styles.footer, { paddingBottom: bottomInset + 12 }]}
      onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
    >
      <View
        style={[
          widthStyle,
          styles.footerContent,
          isExtraWide && width === 'full' && !leadingPane && styles.trailingFooterContent,
        ]}
      >
        {footer}
      </View>
    </View>
  ) : null;

  return (
    <InputScope>
      <View style={[styles.screen, { paddingLeft: isWide ? 0 : insets.left, paddingRight: insets.right }]}>
        <View style={[{ paddingTop: insets.top }, hasHeader && !isWide && styles.statusBar]}>
          {hasHeader && <ScreenHeader title={title} actions={actions} onBack={onBack} />}
        </View>
        {scroll ? (
          <>
            <KeyboardAwareScrollView
              ref={scrollRef}
              scrollEnabled={scrollEnabled}
              bottomOffset={(footer ? footerHeight : 0) + FOCUSED_FIELD_CLEARANCE}
              keyboardShouldPersistTaps="handled"
              style={styles.fill}
              contentContainerStyle={[
                styles.scrollContent,
                isCentered && styles.centeredContent,
                { paddingBottom: (footer ? 0 : bottomInset) + 24 },
              ]}
            >
              <View style={widthStyle}>{children}</View>
            </KeyboardAwareScrollView>
            <KeyboardStickyView offset={{ opened: isAboveTabBar ? tabBarHeight : bottomInset }}>
              {footerBar}
            </KeyboardStickyView>
          </>
        ) : (
          <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottomInset} style={styles.panes}>
            {leadingPane ? <View style={styles.fill}>{leadingPane}</View> : null}
            <View style={[styles.fill, leadingPane && styles.trailingPane]}>
              <View
                style={[
                  styles.fill,
                  isWide && width === 'form' && styles.formWidthList,
                  !footer && { paddingBottom: bottomInset },
                ]}
              >
                {children}
              </View>
              {footerBar}
            </View>
          </KeyboardAvoidingView>
        )}
      </View>
    </InputScope>
  );
}

const useStyles = createStyles(({ colors, isWide, sizes }) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  statusBar: { backgroundColor: colors.card },
  fill: { flex: 1 },
  panes: { flex: 1, flexDirection: 'row' },
  trailingPane: { borderLeftWidth: 1, borderColor: colors.border },
  scrollContent: { flexGrow: 1, paddingHorizontal: sizes.gutter, paddingTop: isWide ? 6 : 12 },
  formWidthList: { maxWidth: MAX_WIDTHS.form + 2 * sizes.gutter },
  centeredContent: { justifyContent: 'center' },
  column: { width: '100%', gap: sizes.gap },
  centeredColumn: { alignSelf: 'center' },
  footer: {
    paddingHorizontal: sizes.gutter,
    paddingTop: 12,
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  footerContent: { gap: 8 },
  // Lines up with the second of two Columns.
  trailingFooterContent: { alignSelf: 'flex-end', width: '50%', minWidth: 420, paddingLeft: 12 },
}));
