import { APP_SCHEME } from '@chalklane/common/brand';
import { SOCIAL_RETURN_PATH } from '@chalklane/common/schemas/accounts';
import { getStateFromPath } from '@react-navigation/native';
import { createURL } from 'expo-linking';
import { Linking } from 'react-native';
import { listStackScreens, listTabScreens } from './screens';
import { TABS } from './tabs';

const mapPaths = (screens) =>
  Object.fromEntries(
    screens.filter(({ path }) => path !== undefined).map(({ name, path }) => [name, path]),
  );

const buildLinkingConfig = (audience) => {
  const stackScreens = listStackScreens(audience);
  if (!TABS[audience])
    return { initialRouteName: stackScreens[0].name, screens: mapPaths(stackScreens) };
  return {
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: mapPaths(listTabScreens(audience)) }, ...mapPaths(stackScreens) },
  };
};

/** `onUnmatchedPath(path)` receives a link that names no screen of `audience`. */
export const buildLinking = (audience, onUnmatchedPath) => ({
  prefixes: [`${APP_SCHEME}://`, createURL('/')],
  // The default gives up after 150 ms, which drops the link on a slow cold start.
  getInitialURL: () => Linking.getInitialURL(),
  // Android also delivers a social sign-in's answer as a link, which would replace the destination.
  filter: (url) => !url.includes(SOCIAL_RETURN_PATH),
  config: buildLinkingConfig(audience),
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    if (!state) onUnmatchedPath(path);
    return state;
  },
});
