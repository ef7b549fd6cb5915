import { setTimeout } from 'node:timers/promises';
import { render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from '../../App';
import { storeUser } from '../../src/offline/storedSession';
import { phoneServices } from '../../src/services/phoneServices';
import { createInMemoryServer } from './inMemoryServer';
import { LocalRealtime } from './localRealtime';

export const buildUser = (role, fields) => ({
  id: '7d1f6f0e-5b0c-4c56-9a53-0f6d1c1f7a11',
  email: 'user@chalklane.test',
  role,
  name: 'Priya Nair',
  phone: null,
  homeLat: 12.9719,
  homeLng: 77.6412,
  homeLabel: 'Indiranagar, Bengaluru',
  pushEnabled: true,
  ...fields,
});

/** Renders the whole app with the phone's services, at the deep link `path`, on the in-memory API. */
export const renderApp = async ({ user, path, linkDelayMs = 0, handlers, services } = {}) => {
  const server = createInMemoryServer(user, handlers);
  const realtime = new LocalRealtime();
  const tokenStore = {
    getToken: async () => (user ? 'token' : null),
    setToken: jest.fn(),
    clearToken: jest.fn(),
  };
  if (user) await storeUser(user);
  jest
    .spyOn(Linking, 'getInitialURL')
    .mockImplementation(() => setTimeout(linkDelayMs, path ? `chalklane:/${path}` : null));
  render(
    <App
      services={{
        ...phoneServices,
        apiUrl: 'http://127.0.0.1',
        httpAdapter: server.httpAdapter,
        realtime,
        tokenStore,
        ...services,
      }}
    />,
  );
  return { server, realtime, tokenStore };
};
