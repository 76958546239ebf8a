import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { useAllowedScreens, useHardwareBack } from '../../hooks/index.js';
import { createStyles, useTheme } from '../../theme/index.js';
import { Text } from '../base/Text.js';
import { IconButton } from '../buttons/IconButton.js';
import { NotificationBell } from '../domain/NotificationBell.js';
import { SyncBadge } from '../domain/SyncBadge.js';

const MIN_SIDE_WIDTH = 50;

export function ScreenHeader({ title, actions, onBack }) {
  const styles = useStyles();
  const { isWide } = useTheme();
  const navigation = useNavigation();
  const route = useRoute();
  const screens = useAllowedScreens();
  const isPushed = useNavigationState((state) => state.type === 'stack' && state.routes[0].key !== route.key);
  const [trailingWidth, setTrailingWidth] = useState(0);
  useHardwareBack(onBack);

  const backButton = (onBack || isPushed) && (
    <IconButton icon="arrow-back" label="Back" onPress={onBack ?? navigation.goBack} style={styles.back} />
  );
  const bell = !backButton && screens.has('Notifications') && <NotificationBell />;

  return (
    <View style={styles.header}>
      {/* Mirroring the trailing width centres the title. A long title takes that space back. */}
      {isWide ? (
        backButton
      ) : (
        <View style={[styles.leading, { maxWidth: Math.max(trailingWidth, MIN_SIDE_WIDTH) }]}>
          {backButton || bell}
        </View>
      )}
      <Text
        variant={isWide ? 'pageTitle' : 'heading'}
        role="heading"
        aria-level={1}
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title ?? screens.get(route.name)?.title}
      </Text>
      <View
        style={styles.trailing}
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setTrailingWidth(layout.width)}
      >
        {isWide ? bell : actions}
        {screens.has('SyncQueue') && <SyncBadge />}
        {isWide && actions}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, isWide, sizes }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    ...(isWide
      ? { gap: 8, minHeight: 84, paddingHorizontal: sizes.gutter, paddingTop: 28, paddingBottom: 12 }
      : { gap: 4, minHeight: 58, backgroundColor: colors.card, borderBottomWidth: 1, borderColor: colors.border }),
  },
  leading: { flexGrow: 1000, minWidth: MIN_SIDE_WIDTH, paddingLeft: 6 },
  back: { marginLeft: isWide ? -10 : 0 },
  title: { flexGrow: 1, flexShrink: 1, textAlign: isWide ? 'left' : 'center' },
  trailing: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    minWidth: MIN_SIDE_WIDTH,
    ...(isWide ? { gap: 12, flexWrap: 'wrap', maxWidth: '72%' } : { paddingRight: sizes.gutter }),
  },
}));
