import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Linking, ScrollView, TextInput } from 'react-native';
import { KeyboardScrollView } from '../src/components/layout/KeyboardScrollView';
import { SearchBar } from '../src/components/ui';
import { describeOnPlatform } from './support/describeOnPlatform';
import { buildUser, renderApp } from './support/renderApp';

const INVITE_PATH = '/join/ABCD2345';

const renderLearnerApp = (options) => renderApp({ user: buildUser('learner'), ...options });

const emitDeviceEvent = (eventName, event) =>
  act(async () => DeviceEventEmitter.emit(eventName, event));

const openLink = (path) =>
  act(async () => Linking.addEventListener.mock.lastCall[1]({ url: `chalklane:/${path}` }));

const openPlaceSheet = async () => {
  await renderLearnerApp();
  fireEvent.press(await screen.findByRole('button', { name: /Indiranagar/ }));
  await screen.findByLabelText('Area, town or PIN code');
};

describe('a deep link', () => {
  test('opens its screen on a slow cold start', async () => {
    await renderLearnerApp({ path: INVITE_PATH, linkDelayMs: 500 });
    expect(await screen.findByDisplayValue('ABCD-2345')).toBeOnTheScreen();
  });

  test('opens its screen in a running app', async () => {
    await renderLearnerApp();
    await screen.findByLabelText('Search');
    await openLink(INVITE_PATH);
    expect(await screen.findByDisplayValue('ABCD-2345')).toBeOnTheScreen();
  });

  test('closes the sheet of the screen that it covers', async () => {
    await openPlaceSheet();
    await openLink(INVITE_PATH);
    expect(screen.queryByLabelText('Area, town or PIN code')).toBeNull();
  });
});

describeOnPlatform('android', () => {
  const pressBackButton = () => emitDeviceEvent('hardwareBackPress');

  test('the back button leaves a linked screen for Home', async () => {
    await renderLearnerApp({ path: INVITE_PATH });
    await screen.findByLabelText('Invite code');
    await pressBackButton();
    expect(await screen.findByLabelText('Search')).toBeOnTheScreen();
  });

  test('the back button closes a sheet', async () => {
    await openPlaceSheet();
    await pressBackButton();
    expect(screen.queryByLabelText('Area, town or PIN code')).toBeNull();
  });

  test('the back button closes the search suggestions', async () => {
    await renderLearnerApp();
    fireEvent.changeText(await screen.findByLabelText('Search'), 'mat');
    await pressBackButton();
    expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
  });
});

describe('the keyboard', () => {
  const KEYBOARD_EVENT = { endCoordinates: { screenY: 500, height: 300 } };

  /** Opens the keyboard over a 300-point viewport. Returns the ScrollView's `scrollTo` mock. */
  const openKeyboard = async ({ inputTop }) => {
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
      measureLayout: (_ancestor, onSuccess) => onSuccess(0, inputTop, 320, 48),
    });
    render(<KeyboardScrollView testID="form" />);
    fireEvent(screen.getByTestId('form'), 'layout', { nativeEvent: { layout: { height: 300 } } });
    ScrollView.prototype.scrollTo.mockClear();
    await emitDeviceEvent('keyboardDidShow', KEYBOARD_EVENT);
    return ScrollView.prototype.scrollTo;
  };

  afterEach(() => emitDeviceEvent('keyboardDidHide', KEYBOARD_EVENT));

  test('scrolls a covered input into view, with room for its error', async () => {
    expect(await openKeyboard({ inputTop: 400 })).toHaveBeenCalledWith({ y: 180 });
  });

  test('does not scroll to an input that is in view', async () => {
    expect(await openKeyboard({ inputTop: 100 })).not.toHaveBeenCalled();
  });

  test('a search bar keeps typed text that its parent has not rendered yet', () => {
    render(<SearchBar placeholder="Search" value="" onChangeText={jest.fn()} />);
    fireEvent.changeText(screen.getByLabelText('Search'), 'Kora');
    expect(screen.getByLabelText('Search')).toHaveDisplayValue('Kora');
  });
});
