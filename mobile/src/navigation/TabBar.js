import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { View } from 'react-native';
import { CountBadge, Icon, Text, Touchable } from '../components/index.js';
import { createStyles, useTheme } from '../theme/index.js';
import { describeEntry, listMoreGroups } from './menu.js';
import { useMenu, useMenuCounts } from './useMenu.js';

function Tab({ entry, count, isSelected, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const restingColor = isSelected ? colors.tones.success.text : colors.secondaryText;
  const color = entry.isAction ? colors.onPrimary : restingColor;
  return (
    <Touchable
      role="tab"
      aria-label={describeEntry(entry, count)}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.tab, isSelected && styles.selectedTab, entry.isAction && styles.actionTab]}
    >
      <Icon name={entry.icon} color={color} />
      <Text
        variant="badge"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
        style={[styles.label, { color }]}
      >
        {entry.label}
      </Text>
      <CountBadge count={count} style={styles.count} />
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const menu = useMenu();
  const counts = useMenuCounts();
  const moreCount = listMoreGroups(menu)
    .flatMap(({ entries }) => entries)
    .reduce((total, { name }) => total + (counts[name] ?? 0), 0);

  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, 8) }]}
    >
      {menu.tabs.map((entry) => (
        <Tab
          key={entry.name}
          entry={entry}
          count={entry.name === 'More' ? moreCount : counts[entry.name]}
          isSelected={state.routes[state.index].name === entry.name}
          onPress={() => navigation.navigate(entry.name)}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, isNarrow, radii }) => ({
  bar: {
    flexDirection: 'row',
    gap: isNarrow ? 0 : 4,
    paddingHorizontal: isNarrow ? 4 : 8,
    paddingTop: 6,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, minHeight: 54, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: radii.control },
  selectedTab: { backgroundColor: colors.tones.success.background },
  actionTab: { backgroundColor: colors.primary },
  label: { fontSize: isNarrow ? 10 : 11 },
  count: { position: 'absolute', top: 2, left: '55%' },
}));
