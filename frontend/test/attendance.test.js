import { getDateAtOffset, getMonth, shiftMonth } from '@chalklane/common/dates';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { QueryClient } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { RefreshControl } from 'react-native';
import { buildBatchMonth, buildEnrolment } from '../../test/factories/batchMonth';
import { configureClient } from '../src/api/client';
import { attendanceKeys, prefetchAttendanceData } from '../src/offline/attendanceCache';
import { MarkToggles } from '../src/screens/provider/register/MarkToggles';
import { createInMemoryServer } from './support/inMemoryServer';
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

const pullToRefresh = () => fireEvent(screen.UNSAFE_getAllByType(RefreshControl).at(-1), 'refresh');

/** Lets resolved replies reach the cache, whose observers are notified on a timer. */
const flushUpdates = () => act(() => new Promise((resolve) => setTimeout(resolve, 50)));

const markAbsent = async () => {
  fireEvent.press(await screen.findByLabelText('Diya: Absent'));
  await flushUpdates();
};

const pressSave = async () => {
  fireEvent.press(screen.getByText('Save'));
  await flushUpdates();
};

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
  await pressSave();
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
  await pressSave();
  await screen.findByText('Saved');
  await waitFor(() => expect(screen.queryByText('1 pending sync')).toBeNull());
  staleFetch.resolve(batchMonth);
  await flushUpdates();
  expect(screen.getByLabelText('1 absent')).toBeOnTheScreen();
});

test('a save that the phone cannot store says so and keeps the marks', async () => {
  await openScreen();
  await markAbsent();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  await pressSave();
  await screen.findByText(/^Not saved/);
  expect(screen.getByLabelText('1 absent')).toBeOnTheScreen();
});

test('the month’s PDF goes to the share sheet under the batch’s name', async () => {
  await openScreen({ path: '/month-register/batch-1' });
  fireEvent.press(await screen.findByText('Share PDF'));
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(
      expect.stringContaining(`/Class-10-Maths-${batchMonth.month}.pdf`),
      { mimeType: 'application/pdf' },
    ),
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

describe('the prefetch', () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const emptyMonth = { ...batchMonth, enrolments: [] };
  afterEach(() => queryClient.clear());

  /** Runs the prefetch, and calls `onRequest` while the request for this month is in flight. */
  const runPrefetch = (onRequest) => {
    const { httpAdapter } = createInMemoryServer(null, {
      'GET /attendance/insights': {},
      'GET /attendance/trends': {},
      'GET /attendance/months': ({ params }) => {
        if (params.month !== batchMonth.month) return { items: [], nextCursor: null };
        onRequest?.();
        return { items: [batchMonth], nextCursor: null };
      },
    });
    configureClient({ apiUrl: 'http://127.0.0.1', httpAdapter });
    return prefetchAttendanceData(queryClient);
  };

  test('keeps a month that changed during its request', async () => {
    const queryKey = attendanceKeys.batchMonth('batch-1', batchMonth.month);
    await runPrefetch(() => queryClient.setQueryData(queryKey, emptyMonth));
    expect(queryClient.getQueryData(queryKey)).toEqual(emptyMonth);
  });

  test('brings new students into a month that was opened ahead of time', async () => {
    const month = shiftMonth(batchMonth.month, 1);
    const queryKey = attendanceKeys.batchMonth('batch-1', month);
    queryClient.setQueryData(queryKey, { ...emptyMonth, month });
    await runPrefetch();
    expect(queryClient.getQueryData(queryKey).enrolments).toHaveLength(3);
  });
});
