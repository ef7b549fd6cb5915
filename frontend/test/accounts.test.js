import { createHash } from 'node:crypto';
import { fireEvent, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { openAuthSessionAsync } from 'expo-web-browser';
import { getDevicePosition } from '../src/services/location';
import { buildUser, renderApp } from './support/renderApp';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: jest.fn() }));
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: () => crypto.randomUUID(),
    getRandomValues: (array) => crypto.randomFillSync(array),
    digestStringAsync: async (_algorithm, text) =>
      crypto.createHash('sha256').update(text).digest('base64'),
  };
});

const POSITION = { coords: { latitude: 12.9, longitude: 77.6 } };

const setUpLocation = ({ granted = true, lastKnown = null, getFix = async () => POSITION }) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({ granted });
  Location.requestForegroundPermissionsAsync.mockReset().mockResolvedValue({ granted });
  Location.getLastKnownPositionAsync.mockResolvedValue(lastKnown);
  Location.getCurrentPositionAsync.mockReset().mockImplementation(getFix);
};

describe('device location', () => {
  afterEach(() => jest.useRealTimers());

  test('a recent position is used without waiting for a fix', async () => {
    setUpLocation({ lastKnown: { coords: { latitude: 1, longitude: 2 } } });
    expect(await getDevicePosition()).toEqual({ lat: 1, lng: 2 });
  });

  test('no system dialog opens unless canPrompt is set', async () => {
    setUpLocation({});
    await getDevicePosition({ canPrompt: false });
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    expect(Location.getCurrentPositionAsync).toHaveBeenCalledWith(
      expect.objectContaining({ mayShowUserSettingsDialog: false }),
    );
  });

  test('a fix that never arrives times out', async () => {
    jest.useFakeTimers();
    setUpLocation({ getFix: () => new Promise(() => {}) });
    const position = getDevicePosition();
    await jest.advanceTimersByTimeAsync(10_000);
    expect(await position).toBeNull();
  });

  test('disabled location services give no position', async () => {
    setUpLocation({ getFix: () => Promise.reject(new Error('Location services are disabled')) });
    expect(await getDevicePosition()).toBeNull();
  });

  test('a denied permission suggests typing the area', async () => {
    setUpLocation({ granted: false });
    await renderApp({ user: buildUser('learner'), path: '/edit-profile' });
    fireEvent.press(await screen.findByLabelText(/^Home location:/));
    fireEvent.press(await screen.findByText('Use my current location'));
    expect(await screen.findByText(/isn’t allowed to use your location/)).toBeOnTheScreen();
  });
});

describe('social sign-in', () => {
  /** Taps Google's button. `buildAnswer(state)` returns the query of the link that the browser ends on. */
  const signInWithGoogle = async (buildAnswer) => {
    openAuthSessionAsync.mockReset().mockImplementation(async (url) => ({
      type: 'success',
      url: `chalklane://auth/callback?${buildAnswer(new URL(url).searchParams.get('state'))}`,
    }));
    const exchangeGrant = jest.fn(() => ({ token: 'token', user: buildUser(null) }));
    await renderApp({
      handlers: {
        'GET /auth/social': { items: [{ provider: 'google' }] },
        'GET /auth/social/google': {
          authorizationEndpoint: 'https://issuer.test/authorize',
          clientId: 'client',
          redirectUri: 'https://api.test/auth/social/google/callback',
          scopes: ['openid'],
          extraParams: {},
        },
        'POST /auth/social/google': exchangeGrant,
      },
    });
    fireEvent.press(await screen.findByText('Continue with Google'));
    return exchangeGrant;
  };

  test('the server receives the code with the nonce and verifier of the request', async () => {
    const exchangeGrant = await signInWithGoogle((state) => `code=abc&state=${state}`);
    await screen.findByText('What brings you here?');
    const { searchParams } = new URL(openAuthSessionAsync.mock.calls[0][0]);
    const { code, nonce, codeVerifier } = exchangeGrant.mock.calls[0][0].body;
    expect([code, nonce, createHash('sha256').update(codeVerifier).digest('base64url')]).toEqual([
      'abc',
      searchParams.get('nonce'),
      searchParams.get('code_challenge'),
    ]);
  });

  test('the browser waits for the app’s own link, not for the server’s callback', async () => {
    await signInWithGoogle((state) => `code=abc&state=${state}`);
    await screen.findByText('What brings you here?');
    expect(openAuthSessionAsync.mock.calls[0][1]).toMatch(/^chalklane:\/+auth\/callback$/);
  });

  test('an answer with another state is not sent to the server', async () => {
    const exchangeGrant = await signInWithGoogle(() => 'code=abc&state=other');
    await screen.findByText(/That sign-in didn’t work/);
    expect(exchangeGrant).not.toHaveBeenCalled();
  });

  test('only configured providers have a button', async () => {
    await renderApp({ handlers: { 'GET /auth/social': { items: [{ provider: 'apple' }] } } });
    await screen.findByText('Continue with Apple');
    expect(screen.queryByText('Continue with Google')).toBeNull();
  });
});
