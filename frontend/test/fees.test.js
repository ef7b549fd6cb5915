import { buildFeeList } from '@chalklane/common/fees/lists';
import { applyFeeChange, buildFee } from '@chalklane/common/fees/record';
import { QueryClient } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { handleFeeReply, mergeFeePages } from '../src/offline/feeCache';
import { dashboardKeys, feeKeys } from '../src/offline/feeKeys';
import { buildSnapshotList } from '../src/offline/feeSnapshot';
import {
  applyEntryToDashboard,
  applyEntryToList,
  FEE_KIND,
  getChangeTime,
  getFeeScope,
  listSendableEntries,
} from '../src/offline/queuedFees';
import { buildUser, renderApp } from './support/renderApp';

const LISTING = { id: 'listing-1', currency: 'INR', utcOffsetMinutes: 330 };
const TIME = getChangeTime(LISTING);
const PAYMENT = { type: 'pay', id: 'payment-1', amount: 200000, method: 'cash' };

const UNPAID_FEE = buildFee(
  {
    id: 'fee-1',
    amount: 200000,
    currency: 'INR',
    dueDate: '2020-01-05',
    studentName: 'Aarav Sharma',
    hasApp: false,
    batchId: 'batch-1',
    batchName: 'Class 10 Maths',
    listingId: LISTING.id,
    listingName: 'Bright Minds',
    utcOffsetMinutes: LISTING.utcOffsetMinutes,
  },
  TIME.today,
);
const PAID_FEE = applyFeeChange(UNPAID_FEE, PAYMENT, TIME);

const PAYMENT_ENTRY = {
  id: 'entry-1',
  kind: FEE_KIND,
  scopes: [getFeeScope(UNPAID_FEE.id)],
  details: { fee: UNPAID_FEE, change: PAYMENT },
  createdAt: TIME.now,
  failure: null,
};

const buildList = (fees, filters) =>
  buildFeeList(fees, [{ ...LISTING, today: TIME.today }], filters);

const renderFee = (fee, handlers) =>
  renderApp({
    user: buildUser('provider'),
    path: `/fees/${fee.id}`,
    handlers: { [`GET /fees/${fee.id}`]: fee, ...handlers },
  });

test('a receipt goes to the share sheet under its number', async () => {
  await renderFee({ ...PAID_FEE, credits: [{ ...PAID_FEE.credits[0], receiptNumber: 12 }] });
  fireEvent.press(await screen.findByLabelText('Receipt 0012'));
  await waitFor(() =>
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/receipt-0012\.pdf$/), {
      mimeType: 'application/pdf',
    }),
  );
});

test('the reminder of a student without the app opens the share sheet', async () => {
  const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({});
  await renderFee(UNPAID_FEE);
  fireEvent.press(await screen.findByText('Share a reminder'));
  expect(shareSpy.mock.calls[0][0].message).toMatch(
    /^Fee reminder from Bright Minds\n₹2,000 for Aarav Sharma .* was due on 5 Jan 2020/,
  );
});

test('more than the balance is refused on the phone, before it is queued', async () => {
  const { server } = await renderFee(UNPAID_FEE);
  fireEvent.press(await screen.findByText('Mark paid'));
  fireEvent.changeText(await screen.findByLabelText('Amount received'), '2,000.01');
  fireEvent.press(screen.getByText('Save payment'));
  await screen.findByText('That is more than the balance of ₹2,000');
  expect(server.requests.map(({ route }) => route)).not.toContain('POST /fees/fee-1/paid');
});

test('a double tap queues one discount', async () => {
  const dropConnection = () => Promise.reject(new Error('Connection dropped'));
  await renderFee(UNPAID_FEE, { 'POST /fees/fee-1/discount': dropConnection });
  fireEvent.press(await screen.findByLabelText('More actions'));
  fireEvent.press(await screen.findByText('Give a discount'));
  fireEvent.changeText(await screen.findByLabelText('Amount to take off'), '500');
  const button = screen.getByText('Give discount');
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await screen.findByText(/^Discount given/);
  expect(screen.getByLabelText('Balance: ₹1,500')).toBeOnTheScreen();
});

test('an accepted payment that is still in the outbox counts once', async () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const filters = { status: 'unpaid' };
  const list = buildList([UNPAID_FEE], filters);
  const dashboardKey = dashboardKeys.listing(null);
  queryClient.setQueryData(feeKeys.list(filters), { pages: [list], pageParams: [null] });
  queryClient.setQueryData(dashboardKey, { feeTotals: list.totals, pastCollections: [] });

  await handleFeeReply(queryClient, PAYMENT_ENTRY, PAID_FEE);

  const cachedList = mergeFeePages(queryClient.getQueryData(feeKeys.list(filters)));
  const cachedDashboard = queryClient.getQueryData(dashboardKey);
  const expectedTotals = [{ collected: 200000, overdue: 0, overdueCount: 0 }];
  expect(applyEntryToList(cachedList, filters, PAYMENT_ENTRY).totals).toMatchObject(expectedTotals);
  expect(applyEntryToDashboard(cachedDashboard, PAYMENT_ENTRY).feeTotals).toMatchObject(
    expectedTotals,
  );
});

test('a change that waits behind a refused one is not shown as applied', () => {
  const independentEntry = { ...PAYMENT_ENTRY, id: 'entry-3', scopes: [getFeeScope('fee-2')] };
  const entries = [
    { ...PAYMENT_ENTRY, failure: 'This fee is already settled' },
    { ...PAYMENT_ENTRY, id: 'entry-2' },
    independentEntry,
  ];
  expect(listSendableEntries(entries, FEE_KIND)).toEqual([independentEntry]);
});

test('a truncated snapshot says so, and gives no totals that it cannot know', () => {
  const parts = [
    { ...buildList([UNPAID_FEE], { status: 'unpaid' }), nextCursor: 'more' },
    buildList([], { status: 'paid' }),
    buildList([], { status: 'waived' }),
  ];
  expect(buildSnapshotList(parts, [LISTING], { batchId: 'batch-1' })).toMatchObject({
    items: [UNPAID_FEE],
    totals: [],
    isPartial: true,
  });
});
