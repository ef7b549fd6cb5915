import { Readable } from 'node:stream';
import { formatReceiptNumber, METHOD_LABELS, STATUS_LABELS } from '@chalklane/common/fees/format';
import { formatPlainAmount } from '@chalklane/common/money';
import { buildCsv, buildCsvRows } from '../../platform/documents/csv.js';
import { listOwnedListings } from '../listings/service.js';
import { LEDGER_COLUMNS } from './listQueries.js';
import { iterateFeeRows } from './lists.js';

const listPayments = ({ payments }) =>
  (payments ?? [])
    .map(([receiptNumber, amount, method, paidAt]) => ({ receiptNumber, amount, method, paidAt }))
    .sort((first, second) => first.receiptNumber - second.receiptNumber);

const describePayments = (fee) =>
  listPayments(fee)
    .map(
      ({ receiptNumber, amount, method, paidAt }) =>
        `No. ${formatReceiptNumber(receiptNumber)}: ${formatPlainAmount(amount, fee.currency)}, ` +
        `${METHOD_LABELS[method]}, ${paidAt}`,
    )
    .join('; ');

const createAmountCell = (property) => (fee) => formatPlainAmount(fee[property], fee.currency);

const CELLS_BY_HEADER = {
  Student: (fee) => fee.studentName,
  Batch: (fee) => fee.batchName,
  Listing: (fee) => fee.listingName,
  For: (fee) => fee.note,
  'Due date': (fee) => fee.dueDate,
  Status: (fee) => STATUS_LABELS[fee.status],
  Currency: (fee) => fee.currency,
  Amount: createAmountCell('amount'),
  Paid: createAmountCell('paidAmount'),
  Discount: createAmountCell('discountedAmount'),
  Waived: createAmountCell('waivedAmount'),
  Balance: createAmountCell('balance'),
  'Last paid on': (fee) => listPayments(fee).at(-1)?.paidAt,
  Receipts: describePayments,
};

async function* generateLedger(context, listings, filters) {
  yield buildCsv([Object.keys(CELLS_BY_HEADER)]);
  const cellBuilders = Object.values(CELLS_BY_HEADER);
  for await (const fees of iterateFeeRows(context, listings, filters, LEDGER_COLUMNS)) {
    yield buildCsvRows(fees.map((fee) => cellBuilders.map((buildCell) => buildCell(fee))));
  }
}

/** Returns the records that match `filters` as a CSV stream, so years of them never sit in memory. */
export const streamLedger = async (context, user, filters) => {
  const listings = await listOwnedListings(context, user, filters.listingId);
  return Readable.from(generateLedger(context, listings, filters), { objectMode: false });
};
