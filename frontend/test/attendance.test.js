import { getDateAtOffset, getMonth } from '@chalklane/common/dates';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildBatchMonth, buildEnrolment } from '../../test/factories/batchMonth';
import { MarkToggles } from '../src/screens/provider/register/MarkToggles';
import { buildUser, renderApp } from './support/renderApp';

jest.mock('../src/screens/provider/register/MarkToggles', () => ({
  MarkToggles: jest.fn(
    jest.requireActual('../src/screens/provider/register/MarkToggles').MarkToggles,
  ),
}));

const MONTH_ROUTE = 'GET /batches/batch-1/attendance';

const today = getDateAtOffset(buildBatchMonth().utcOffsetMinutes);
const batchMonth = buildBatchMonth({
  month: getMonth(today),
  fetchedOn: today,
  days: [0, 1, 2, 3, 4, 5, 6],
  enrolments: ['Aarav', 'Diya', 'Kabir'].map((name) =>
    buildEnrolment({ enrolmentId: name, studentId: name, studentName: name }),
  ),
});

const createDeferred = () => {
  const deferred = {};
  deferred.promise = new Promise((resolve) => {
    deferred.resolve = resolve;
  });
  return deferred;
};

/** A handler whose reply never arrives. */
const holdRequest = () => createDeferred().promise;

const openScreen = ({ path = '/attendance/batch-1', handlers, services } = {}) =>
  renderApp({
    user: buildUser('provider'),
    path,
    handlers: { [MONTH_ROUTE]: batchMonth, ...handlers },
    services,
  });

const markAbsent = async () => {
  fireEvent.press(await screen.findByLabelText('Diya: Absent'));
  await screen.findByLabelText('1 absent');
};

const pullToRefresh = () => fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

/** Lets resolved replies reach the cache, whose observers are notified on a timer. */
const flushUpdates = () => act(() => new Promise((resolve) => setTimeout(resolve, 50)));

test('a toggle redraws its own row only', async () => {
  await openScreen();
  await screen.findByLabelText('Kabir: Absent');
  MarkToggles.mockClear();
  await markAbsent();
  expect(MarkToggles.mock.calls.map(([{ studentName }]) => studentName)).toEqual(['Diya']);
});

test('"Rest present" leaves an absence as it is', async () => {
  await openScreen();
  await markAbsent();
  fireEvent.press(screen.getByText('Rest present'));
  await screen.findByLabelText('2 present');
  expect(screen.getByLabelText('1 absent')).toBeOnTheScreen();
});

test('a refetch does not hide a queued mark', async () => {
  const { server } = await openScreen({ handlers: { 'PUT /attendance': holdRequest } });
  await markAbsent();
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText('Saved');
  server.handlers[MONTH_ROUTE] = { ...batchMonth, batchName: 'Refetched' };
  pullToRefresh();
  await screen.findByText('Refetched');
  expect(screen.getByLabelText('1 absent')).toBeOnTheScreen();
});

test('a fetch that began before a save was accepted does not hide its mark', async () => {
  const reply = { items: [{ enrolmentId: 'Diya', mark: 'absent', note: '' }] };
  const { server } = await openScreen({ handlers: { 'PUT /attendance': reply } });
  await markAbsent();
  const staleFetch = createDeferred();
  server.handlers[MONTH_ROUTE] = () => staleFetch.promise;
  pullToRefresh();
  await flushUpdates();
  server.handlers[MONTH_ROUTE] = holdRequest;
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText('Saved');
  await waitFor(() => expect(screen.queryByText('1 pending sync')).toBeNull());
  staleFetch.resolve(batchMonth);
  await flushUpdates();
  expect(screen.getByLabelText('1 absent')).toBeOnTheScreen();
});

test('a save that the phone cannot store says so and keeps the marks', async () => {
  await openScreen();
  await markAbsent();
  await flushUpdates();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  fireEvent.press(screen.getByText('Save'));
  await screen.findByText(/^Not saved/);
  expect(screen.getByLabelText('1 absent')).toBeOnTheScreen();
});

test('the month’s PDF goes to the share sheet under the batch’s name', async () => {
  const files = { shareFile: jest.fn() };
  const bytes = new Uint8Array([37, 80, 68, 70]);
  await openScreen({
    path: '/month-register/batch-1',
    handlers: { 'GET /batches/batch-1/register.pdf': bytes.buffer },
    services: { files },
  });
  fireEvent.press(await screen.findByText('Share PDF'));
  await waitFor(() =>
    expect(files.shareFile).toHaveBeenCalledWith({
      bytes,
      fileName: `Class 10 Maths ${batchMonth.month}.pdf`,
      mimeType: 'application/pdf',
    }),
  );
});

test('the calendar counts today’s register as one to take', async () => {
  await openScreen();
  fireEvent.press(await screen.findByLabelText('Choose a day'));
  expect(await screen.findByText('To take 1')).toBeOnTheScreen();
});

test('a prefetch that outlasts the session stores nothing', async () => {
  const prefetch = createDeferred();
  const listMonths = jest.fn(() => prefetch.promise);
  await openScreen({ path: '/settings', handlers: { 'GET /attendance/months': listMonths } });
  await waitFor(() => expect(listMonths).toHaveBeenCalled());
  fireEvent.press(await screen.findByText('Sign out'));
  await screen.findByText('Continue with e-mail');
  prefetch.resolve({ items: [batchMonth], nextCursor: null });
  await flushUpdates();
  expect((await AsyncStorage.getAllKeys()).filter((key) => key.includes('attendance'))).toEqual([]);
});
