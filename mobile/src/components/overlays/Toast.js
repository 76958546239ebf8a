import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnimatedNumber } from '../../hooks/index.js';
import { createStyles, useTheme } from '../../theme/index.js';
import { Icon } from '../base/Icon.js';
import { Text } from '../base/Text.js';

const ICONS_BY_KIND = { success: 'checkmark-circle', info: 'information-circle', error: 'alert-circle' };
const DURATIONS_MS = { success: 2500, info: 4000, error: 6000 };

// On a phone the toast sits under the header, so Back and the sync badge stay visible.
const PHONE_TOP_OFFSET = 64;
const WIDE_TOP_OFFSET = 26;

export function Toast({ kind, message }) {
  const styles = useStyles();
  const { isWide } = useTheme();
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const translateY = useAnimatedNumber(0, -12);
  const [isVisible, setIsVisible] = useState(true);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => setIsVisible(false), DURATIONS_MS[kind]);
    return () => clearTimeout(timer);
  }, [kind, message]);

  if (!isVisible) return null;
  // gluestack wraps a toast in React Native's SafeAreaView, which applies the inset on iOS only.
  const top = (Platform.OS === 'ios' ? 0 : insets.top) + (isWide ? WIDE_TOP_OFFSET : PHONE_TOP_OFFSET);
  return (
    // Absolute positioning leaves gluestack's wrapper without a size, so a toast never intercepts a tap.
    <View style={[styles.positioner, { top, width, left: -width / 2 }]}>
      <Animated.View
        role={kind === 'error' ? 'alert' : 'status'}
        style={[styles.toast, kind === 'error' && styles.error, { transform: [{ translateY }] }]}
      >
        <Icon name={ICONS_BY_KIND[kind]} tone="inverse" />
        <Text variant="label" tone="inverse" style={styles.message}>
          {message}
        </Text>
      </Animated.View>
    </View>
  );
}

const useStyles = createStyles(({ colors, isWide, radii }) => ({
  positioner: { position: 'absolute', alignItems: 'center', paddingHorizontal: 16, pointerEvents: 'none' },
  toast: {
    maxWidth: isWide ? 480 : '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radii.control,
    backgroundColor: colors.toast,
    boxShadow: `0 6px 20px ${colors.shadow}`,
  },
  error: { backgroundColor: colors.destructive },
  message: { flexShrink: 1 },
}));
