/** The dev entry point of the app: the production App, with stand-ins handed in. */
import '@expo/metro-runtime';
import { App } from '@chalklane/frontend/App';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';
import { DemoPanel } from './DemoPanel';
import { localPushServices, PushBanner } from './localPush';

// Each module fails to load on the other's platform, so only one of them is evaluated.
const platformServices =
  Platform.OS === 'web'
    ? require('./browser/services').platformServices
    : require('./phoneServices').platformServices;

const services = {
  // Browser tests set CHALKLANE_API_URL, so that one build can reach each test's own server.
  apiUrl: globalThis.CHALKLANE_API_URL ?? process.env.EXPO_PUBLIC_API_URL,
  crashReporter: { recordError: (error) => console.error(error) },
  WelcomePanel: DemoPanel,
  ...localPushServices,
  ...platformServices,
};

registerRootComponent(() => (
  <>
    <App services={services} />
    <PushBanner />
  </>
));
