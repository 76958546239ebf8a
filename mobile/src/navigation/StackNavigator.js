import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '../components/index.js';
import { useAllowedScreens } from '../hooks/index.js';
import { ScreenSubscription } from '../store/index.js';
import { useTheme } from '../theme/index.js';
import { TABS_ROUTE } from './linking.js';
import { Sidebar } from './Sidebar.js';
import { TabNavigator } from './TabNavigator.js';

const Stack = createNativeStackNavigator();

function renderScreenLayout({ navigation, children }) {
  return (
    <ErrorBoundary onBack={() => navigation.canGoBack() && navigation.goBack()}>
      <ScreenSubscription navigation={navigation}>{children}</ScreenSubscription>
    </ErrorBoundary>
  );
}

/**
 * Holds every allowed screen, above the tabs when there is a `homeName`. A screen that is also a tab is registered in
 * both, so `navigate(name)` works from anywhere: it switches tabs from a tab, and pushes from a pushed screen.
 */
export function StackNavigator({ homeName }) {
  const { isWide } = useTheme();
  const allowedScreens = useAllowedScreens();
  const getScreenName = (route) =>
    route.name === TABS_ROUTE ? (getFocusedRouteNameFromRoute(route) ?? homeName) : route.name;

  const renderLayout = ({ state, navigation, children }) => (
    <View style={styles.frame}>
      {isWide && homeName && <Sidebar navigation={navigation} openNames={state.routes.map(getScreenName)} />}
      <View role="main" style={styles.main}>
        {children}
      </View>
    </View>
  );

  return (
    <Stack.Navigator layout={renderLayout} screenLayout={renderScreenLayout} screenOptions={{ headerShown: false }}>
      {homeName && <Stack.Screen name={TABS_ROUTE} component={TabNavigator} />}
      {[...allowedScreens.values()].map(({ name, component, title }) => (
        <Stack.Screen key={name} name={name} component={component} options={{ title }} />
      ))}
    </Stack.Navigator>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, flexDirection: 'row' },
  main: { flex: 1 },
});
