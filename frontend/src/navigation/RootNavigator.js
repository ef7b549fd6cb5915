import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { Fragment, useMemo } from 'react';
import { useAuth } from '../context/AuthContext';
import { DialogProvider } from '../context/DialogContext';
import { useColors } from '../styles/theme';
import { FONT_ASSETS } from '../styles/typography';
import { getAudience } from './audience';
import { setDestination, takeDestinationState } from './destination';
import { buildLinking } from './linking';
import { RoleTabs } from './RoleTabs';
import { listStackScreens } from './screens';
import { TABS } from './tabs';

SplashScreen.preventAutoHideAsync();

const Stack = createStackNavigator();

const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };

/**
 * `navigationKey` removes the routes of the previous audience. The keyed layout unmounts their
 * screens at once, since a closing animation would render them without their user.
 */
const AudienceStack = ({ audience }) => (
  <Stack.Navigator
    screenOptions={SCREEN_OPTIONS}
    layout={({ children }) => <Fragment key={audience}>{children}</Fragment>}
  >
    <Stack.Group navigationKey={audience}>
      {TABS[audience] && (
        <Stack.Screen name="Tabs">{() => <RoleTabs role={audience} />}</Stack.Screen>
      )}
      {listStackScreens(audience).map(({ name, component }) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Group>
  </Stack.Navigator>
);

export const RootNavigator = () => {
  const audience = getAudience(useAuth().user);
  const hasTabs = audience in TABS;
  const navigationRef = useNavigationContainerRef();
  const { background } = useColors();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);

  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  const linking = useMemo(
    () => buildLinking(audience, (path) => setDestination(hasTabs ? null : { path })),
    [audience, hasTabs],
  );

  const openDestination = (state) => {
    if (!state?.routeNames?.includes('Tabs')) return;
    const destinationState = takeDestinationState(linking.config, state.routeNames);
    if (destinationState) navigationRef.resetRoot(destinationState);
  };

  if (!areFontsLoaded && !fontError) return null;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={linking}
      documentTitle={{ enabled: false }}
      onReady={SplashScreen.hide}
      onStateChange={openDestination}
    >
      <StatusBar style="auto" />
      <DialogProvider>
        <AudienceStack audience={audience} />
      </DialogProvider>
    </NavigationContainer>
  );
};
