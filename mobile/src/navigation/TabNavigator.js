import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../components/index.js';
import { useAllowedScreens } from '../hooks/index.js';
import { ScreenSubscription } from '../store/index.js';
import { useTheme } from '../theme/index.js';
import { listTabNames } from './menu.js';
import { TabBar } from './TabBar.js';
import { useMenu } from './useMenu.js';

const Tabs = createBottomTabNavigator();

/** A phone detaches an unselected tab. In a browser it has to be hidden, or the Tab key would still reach it. */
function TabScene({ routeKey, navigation, children }) {
  const isSelected = useNavigationState((state) => state.routes[state.index].key === routeKey);
  return (
    <View style={isSelected || Platform.OS !== 'web' ? styles.visible : styles.hidden}>
      <ErrorBoundary>
        <ScreenSubscription navigation={navigation}>{children}</ScreenSubscription>
      </ErrorBoundary>
    </View>
  );
}

export function TabNavigator() {
  const { isWide } = useTheme();
  const allowedScreens = useAllowedScreens();
  const [selectedName, setSelectedName] = useState();
  // The selected screen stays when a rotation or resize changes the set of tabs.
  const names = new Set([...listTabNames(useMenu(), isWide), selectedName]);
  const screens = [...names].map((name) => allowedScreens.get(name)).filter(Boolean);

  return (
    <Tabs.Navigator
      backBehavior={isWide ? 'fullHistory' : 'firstRoute'}
      tabBar={(props) => (isWide ? null : <TabBar {...props} />)}
      screenOptions={{ headerShown: false }}
      screenListeners={({ route }) => ({ focus: () => setSelectedName(route.name) })}
      screenLayout={({ route, navigation, children }) => (
        <TabScene routeKey={route.key} navigation={navigation}>
          {children}
        </TabScene>
      )}
    >
      {screens.map(({ name, component, title }) => (
        <Tabs.Screen key={name} name={name} component={component} options={{ title }} />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  visible: { flex: 1 },
  hidden: { display: 'none' },
});
