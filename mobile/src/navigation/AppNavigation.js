import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo } from 'react';
import { DialogProvider } from '../components/index.js';
import { AllowedScreensContext } from '../hooks/index.js';
import { useCompany, useSessionState, useUser } from '../store/index.js';
import { useTheme } from '../theme/index.js';
import { getGate, selectAllowedScreens } from './gates.js';
import { buildMenu, listTabNames } from './menu.js';
import { SCREENS } from './screens.js';
import { StackNavigator } from './StackNavigator.js';
import { StartingScreen } from './StartingScreen.js';
import { useLinking } from './useLinking.js';

const DOCUMENT_TITLE = { formatter: (options) => (options?.title ? `${options.title} · Roadtill` : 'Roadtill') };

function buildNavigationTheme({ isDark, colors: { page, card, text, border, primary } }) {
  const baseTheme = isDark ? DarkTheme : DefaultTheme;
  return { ...baseTheme, colors: { ...baseTheme.colors, background: page, card, text, border, primary } };
}

export function AppNavigation() {
  const theme = useTheme();
  const user = useUser();
  const company = useCompany();
  const gate = getGate(useSessionState().status, user);
  const allowedScreens = useMemo(() => selectAllowedScreens(SCREENS, { gate, user, company }), [gate, user, company]);
  const tabNames = gate === 'ready' ? listTabNames(buildMenu(user, allowedScreens), theme.isWide) : [];
  const linking = useLinking(allowedScreens, tabNames);
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);

  if (allowedScreens.size === 0) return <StartingScreen />;
  return (
    <AllowedScreensContext value={allowedScreens}>
      {/* The key drops open screens and dialogs when the gate or the user changes. */}
      <NavigationContainer
        key={`${gate}:${user?.id}`}
        theme={navigationTheme}
        linking={linking}
        documentTitle={DOCUMENT_TITLE}
        fallback={<StartingScreen />}
      >
        <DialogProvider>
          <StackNavigator homeName={tabNames[0]} />
        </DialogProvider>
      </NavigationContainer>
    </AllowedScreensContext>
  );
}
