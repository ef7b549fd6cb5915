/** Where the app goes once sign-in and profile setup are complete. */
import { getStateFromPath } from '@react-navigation/native';

let destination = null;

/** @param {{path: string} | {routes: {name: string, params?: object}[]} | null} nextDestination */
export const setDestination = (nextDestination) => {
  destination = nextDestination;
};

/** Clears the destination and returns it as a navigation state, or undefined if there is none. */
export const takeDestinationState = (linkingConfig, routeNames) => {
  const { path, routes } = destination ?? {};
  destination = null;
  if (path) return getStateFromPath(path, linkingConfig);
  return (
    routes && {
      routes: [{ name: 'Tabs' }, ...routes.filter(({ name }) => routeNames.includes(name))],
    }
  );
};
