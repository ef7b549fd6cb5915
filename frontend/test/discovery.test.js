import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';
import { PinPicker } from '../src/components/maps/PinPicker';
import { ServicesProvider } from '../src/context/ServicesContext';
import { map } from '../src/services/map';
import { buildUser, renderApp } from './support/renderApp';

// jest-expo mocks the native module of Expo Go, which has a map without a key.
jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

const AVAILABLE_MAP = { ...map, isAvailable: true };

const LISTING = {
  id: '0b6f1c1e-3a52-4d0b-8c57-6f1f6a3d2e10',
  name: 'Bright Minds',
  type: 'institute',
  category: 'tuition',
  summary: 'Maths',
  address: '5th Block, Koramangala',
  locality: 'Koramangala, Bengaluru',
  lat: 12.9352,
  lng: 77.6245,
  distanceKm: 4.5,
  modes: [],
  feeFrom: 250000,
  feePeriod: 'month',
  currency: 'INR',
  contactPhone: '+919845012345',
};

const LISTING_PATH = `/listings/${LISTING.id}`;

const renderLearnerApp = (path, services) =>
  renderApp({
    user: buildUser('learner'),
    path,
    services,
    handlers: {
      'GET /listings': { items: [LISTING], total: 1, nextCursor: null },
      'GET /listings/map': { pins: [LISTING], clusters: [], total: 1 },
      [`GET ${LISTING_PATH}`]: LISTING,
    },
  });

const pressPinPickerMap = (nativeEvent) => {
  const onChange = jest.fn();
  render(
    <ServicesProvider services={{ map: AVAILABLE_MAP }}>
      <PinPicker point={LISTING} onChange={onChange} />
    </ServicesProvider>,
  );
  fireEvent.press(screen.getByLabelText('Map with your pin'), { nativeEvent });
  return onChange;
};

test('without a map key, Map shows the list and mounts no native map', async () => {
  await renderLearnerApp('/map');
  expect(await screen.findByText('Bright Minds')).toBeOnTheScreen();
  expect(screen.getByText(/has no map/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Map of the results')).toBeNull();
});

test('with a map key, the provider is Google', async () => {
  await renderLearnerApp('/map', { map: AVAILABLE_MAP });
  expect(await screen.findByLabelText('Map of the results')).toHaveProp('provider', 'google');
});

test('pressing a native marker shows its card', async () => {
  await renderLearnerApp('/map', { map: AVAILABLE_MAP });
  fireEvent.press(await screen.findByLabelText('Bright Minds, from ₹2,500 / month'));
  fireEvent(screen.getByLabelText('Selected listings'), 'layout', {
    nativeEvent: { layout: { width: 390 } },
  });
  expect(await screen.findByText('4.5 km · Koramangala')).toBeOnTheScreen();
});

test('a native region across the antimeridian is searched with west above east', async () => {
  const { server } = await renderLearnerApp('/map', { map: AVAILABLE_MAP });
  fireEvent(await screen.findByLabelText('Map of the results'), 'regionChangeComplete', {
    latitude: -17,
    longitude: 179.5,
    latitudeDelta: 2,
    longitudeDelta: -358,
  });
  await waitFor(() =>
    expect(server.requests.map(({ params }) => params)).toContainEqual(
      expect.objectContaining({ south: -18, north: -16, west: 178.5, east: -179.5 }),
    ),
  );
});

test('the pin picker reports a tap on the map', () => {
  const onChange = pressPinPickerMap({ coordinate: { latitude: 12.9, longitude: 77.6 } });
  expect(onChange).toHaveBeenCalledWith({ lat: 12.9, lng: 77.6 });
});

test('the pin picker ignores a tap on its own marker', () => {
  const onChange = pressPinPickerMap({
    action: 'marker-press',
    coordinate: { latitude: 1, longitude: 1 },
  });
  expect(onChange).not.toHaveBeenCalled();
});

test('Call opens the dialler', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderLearnerApp(LISTING_PATH);
  fireEvent.press(await screen.findByText('Call +91 98450 12345'));
  expect(openUrl).toHaveBeenLastCalledWith('tel:+919845012345');
});

test('Directions opens the platform’s maps app', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await renderLearnerApp(LISTING_PATH);
  fireEvent.press(await screen.findByText('Directions'));
  expect(openUrl).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'maps://?daddr=12.9352%2C77.6245',
      android: 'geo:0,0?q=12.9352%2C77.6245',
    }),
  );
});

test('a device without a dialler shows a toast', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No activity found'));
  await renderLearnerApp(LISTING_PATH);
  fireEvent.press(await screen.findByText('Call +91 98450 12345'));
  expect(await screen.findByText('No app on this phone can open that')).toBeOnTheScreen();
});
