import { ROLE_LABELS } from '@roadtill/core';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar, CountBadge, Icon, Logo, Text, Touchable } from '../components/index.js';
import { useCompany, useUser } from '../store/index.js';
import { createStyles, useTheme } from '../theme/index.js';
import { TABS_ROUTE } from './linking.js';
import { describeEntry } from './menu.js';
import { countRowGroups, getTileWidth, TILE_HEIGHT } from './sidebarLayout.js';
import { useMenu, useMenuCounts } from './useMenu.js';

function SidebarLink({ entry, count, isCurrent, isTile, tileWidth, onPress }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = isCurrent ? colors.onPrimary : colors.sidebarText;
  const rowVariant = isCurrent ? 'label' : 'small';
  return (
    <Touchable
      role="link"
      aria-label={describeEntry(entry, count)}
      aria-current={isCurrent ? 'page' : undefined}
      onPress={onPress}
      style={[styles.link, isTile ? [styles.tile, { width: tileWidth }] : styles.row, isCurrent && styles.currentLink]}
    >
      <Icon name={entry.icon} size={20} color={color} />
      <Text variant={isTile ? 'badge' : rowVariant} numberOfLines={1} style={[!isTile && styles.fill, { color }]}>
        {entry.label}
      </Text>
      <View style={isTile && styles.tileBadge}>
        <CountBadge count={count} />
      </View>
    </Touchable>
  );
}

/** `openNames` lists the open screens from the selected tab upwards; the topmost one in the menu is highlighted. */
export function Sidebar({ navigation, openNames }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const user = useUser();
  const company = useCompany();
  const { groups } = useMenu();
  const counts = useMenuCounts();
  const { height } = useWindowDimensions();
  const rowGroupCount = countRowGroups(groups, height - insets.top - insets.bottom);
  const menuNames = groups.flatMap(({ entries }) => entries.map(({ name }) => name));
  const currentName = openNames.findLast((name) => name === 'Profile' || menuNames.includes(name));

  function openEntry({ name, isAction }) {
    if (isAction) navigation.navigate(name);
    else navigation.navigate(TABS_ROUTE, { screen: name }, { pop: true });
  }

  return (
    <View
      role="navigation"
      style={[styles.sidebar, { paddingTop: insets.top, paddingBottom: insets.bottom, paddingLeft: insets.left }]}
    >
      <View style={styles.brand}>
        <Logo />
        <View style={styles.fill}>
          <Text variant="total" tone="inverse">
            Roadtill
          </Text>
          <Text variant="caption" numberOfLines={1} style={styles.detail}>
            {company.name}
          </Text>
        </View>
      </View>
      <ScrollView contentContainerStyle={styles.groups}>
        {groups.map(({ title, entries }, index) => (
          <View key={title} style={[index > 0 && styles.laterGroup, index >= rowGroupCount && styles.tiles]}>
            {entries.map((entry) => (
              <SidebarLink
                key={entry.name}
                entry={entry}
                count={counts[entry.name]}
                isCurrent={entry.name === currentName}
                isTile={index >= rowGroupCount}
                tileWidth={getTileWidth(entries)}
                onPress={() => openEntry(entry)}
              />
            ))}
          </View>
        ))}
      </ScrollView>
      <Touchable
        role="link"

        onPress={() => navigation.navigate('Profile')}
        style={[styles.profile, currentName === 'Profile' && styles.currentProfile]}
      >
        <Avatar name={user.displayName} size={36} />
        <View style={styles.fill}>
          <Text variant="label" tone="inverse" numberOfLines={1}>
            {user.displayName}
          </Text>
          <Text variant="caption" numberOfLines={1} style={styles.detail}>{`Profile · ${ROLE_LABELS[user.role]}`}</Text>
        </View>
      </Touchable>
    </View>
  );
}

const useStyles = createStyles(({ colors, sizes }) => ({
  sidebar: { width: sizes.sidebar, backgroundColor: colors.sidebar },
  fill: { flex: 1 },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 22,
    paddingTop: 22,
    paddingBottom: 16,
  },
  groups: { paddingHorizontal: 14, paddingBottom: 8 },
  laterGroup: { marginTop: 4, paddingTop: 4, borderTopWidth: 1, borderColor: colors.sidebarHighlight },
  link: { alignItems: 'center', borderRadius: 10, outlineOffset: -2 },
  row: { minHeight: sizes.target, flexDirection: 'row', gap: 12, paddingHorizontal: 12 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
  tile: { minHeight: TILE_HEIGHT, justifyContent: 'center', gap: 2 },
  tileBadge: { position: 'absolute', top: 0, right: 2 },
  currentLink: { backgroundColor: colors.primary },
  profile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: 20,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderColor: colors.sidebarHighlight,
  },
  currentProfile: { backgroundColor: colors.sidebarHighlight },
  detail: { color: colors.sidebarSecondaryText },
}));
