import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { AppState, Platform } from 'react-native';
import { ErrorBoundary } from '../src/components/layout/ErrorBoundary';
import { PortalProvider } from '../src/context/PortalContext';
import { startConnectivityMonitor } from '../src/services/connectivity';
import { createCrashReporter } from '../src/services/crashReporter';
import { DateTimePicker } from '../src/services/DateTimePicker';
import { tokenStore } from '../src/services/tokenStore';
import { describeOnPlatform } from './support/describeOnPlatform';

jest.mock('expo-constants', () => ({ __esModule: true, default: {} }));
jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: async (key, value) => items.set(key, value),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

beforeEach(() => jest.clearAllMocks());

describe('the token store', () => {
  test('returns the token that it stored', async () => {
    await tokenStore.setToken('token-1');
    expect(await tokenStore.getToken()).toBe('token-1');
  });

  test('returns null once it is cleared', async () => {
    await tokenStore.setToken('token-1');
    await tokenStore.clearToken();
    expect(await tokenStore.getToken()).toBeNull();
  });
});

describe('the date picker', () => {
  const renderPicker = (props) => {
    const onConfirm = jest.fn();
    const buildPicker = () => (
      <DateTimePicker
        mode="date"
        title="Paid on"
        value="2027-01-09"
        onConfirm={onConfirm}
        {...props}
      />
    );
    render(buildPicker(), { wrapper: PortalProvider });
    return { onConfirm, rerenderPicker: () => screen.rerender(buildPicker()) };
  };

  describeOnPlatform('android', () => {
    test('reports the local date of the selection', () => {
      const { onConfirm } = renderPicker();
      const [[{ onValueChange }]] = DateTimePickerAndroid.open.mock.calls;
      onValueChange({}, new Date(2027, 1, 28, 23, 59));
      expect(onConfirm).toHaveBeenCalledWith('2027-02-28');
    });

    test('a render does not reset the open dialog', () => {
      renderPicker().rerenderPicker();
      expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    });
  });

  describeOnPlatform('ios', () => {
    test('Done reports the time on the wheel', () => {
      const { onConfirm } = renderPicker({ mode: 'time', value: '16:00' });
      const wheel = screen.UNSAFE_getByType('NativeDateTimePicker');
      fireEvent(wheel, 'valueChange', {}, new Date(2000, 0, 1, 7, 5));
      fireEvent.press(screen.getByText('Done'));
      expect(onConfirm).toHaveBeenCalledWith('07:05');
    });

    test('Done reports the minimum if the value was below it', () => {
      const { onConfirm } = renderPicker({ minimum: '2027-03-01' });
      fireEvent.press(screen.getByText('Done'));
      expect(onConfirm).toHaveBeenCalledWith('2027-03-01');
    });
  });
});

describe('a render error', () => {
  const RENDER_ERROR = new Error('Render failed');

  const FailingView = () => {
    throw RENDER_ERROR;
  };

  const renderFailingView = ({ hasFirebase }) => {
    Constants.expoConfig = { extra: { hasFirebase: { [Platform.OS]: hasFirebase } } };
    // React logs every error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    render(
      <ErrorBoundary onError={createCrashReporter().recordError}>
        <FailingView />
      </ErrorBoundary>,
    );
    consoleError.mockRestore();
  };

  test('is sent to Crashlytics', () => {
    renderFailingView({ hasFirebase: true });
    expect(recordError).toHaveBeenCalledWith(getCrashlytics(), RENDER_ERROR);
  });

  test('does not load Crashlytics in a build without Firebase', () => {
    renderFailingView({ hasFirebase: false });
    expect(getCrashlytics).not.toHaveBeenCalled();
  });

  test('offers a restart', () => {
    renderFailingView({ hasFirebase: false });
    expect(screen.getByRole('button', { name: 'Restart' })).toBeOnTheScreen();
  });
});

describe('the connectivity monitor', () => {
  const emitNetworkState = (state) => NetInfo.addEventListener.mock.lastCall[0](state);
  const emitAppState = (state) => AppState.addEventListener.mock.lastCall[1](state);
  let stopMonitor;

  beforeEach(() => {
    stopMonitor = startConnectivityMonitor('http://127.0.0.1');
  });
  afterEach(() => stopMonitor());

  test.each([
    [{ isConnected: false, isInternetReachable: null }, false],
    [{ isConnected: true, isInternetReachable: null }, true],
    [{ isConnected: true, isInternetReachable: false }, false],
  ])('network state %j sets online to %s', (state, expected) => {
    emitNetworkState(state);
    expect(onlineManager.isOnline()).toBe(expected);
  });

  test.each([
    ['background', false],
    ['inactive', true],
  ])('app state %s sets focused to %s', (state, expected) => {
    emitAppState(state);
    expect(focusManager.isFocused()).toBe(expected);
  });

  test('probes the API when the app returns to the foreground', () => {
    emitAppState('active');
    expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
  });
});
