import { LOGO_PATHS, PALETTES } from '@chalklane/common/brand';
import { formatDateWithYear } from '@chalklane/common/dates';
import { describePayment, formatReceiptNumber } from '@chalklane/common/fees/format';
import { calculateAmounts } from '@chalklane/common/fees/record';
import { formatMoney } from '@chalklane/common/money';
import { buildPdf, drawText } from '../../platform/documents/pdf.js';
import { requireFound } from '../../platform/errors.js';
import * as queries from './queries.js';
import { getFee } from './records.js';

const COLORS = PALETTES.light;
// A5, in points.
const PAGE_WIDTH = 419.53;
const PAGE_HEIGHT = 595.28;
const MARGIN = 36;
const CONTENT_WIDTH = PAGE_WIDTH - 2 * MARGIN;
const LABEL_WIDTH = 100;
const GAP = 16;

/** Each `draw` function starts at `y` and returns the y coordinate below what it drew. */
const drawHeader = (pdf, { fee, payment }, y) => {
  const issuerBox = { x: MARGIN, width: CONTENT_WIDTH - LABEL_WIDTH - GAP, maxLines: 2 };
  const numberBox = { x: PAGE_WIDTH - MARGIN - LABEL_WIDTH, width: LABEL_WIDTH, align: 'right' };
  const titleStyle = { y, size: 15, isBold: true };
  const titleBottom = drawText(pdf, 'Receipt', {
    ...numberBox,
    ...titleStyle,
    color: COLORS.primary,
  });
  drawText(pdf, `No. ${formatReceiptNumber(payment.receiptNumber)}`, {
    ...numberBox,
    y: titleBottom,
    color: COLORS.muted,
  });
  const nameBottom = drawText(pdf, fee.listingName, {
    ...issuerBox,
    ...titleStyle,
    color: COLORS.text,
  });
  return drawText(pdf, fee.publicAddress ?? fee.locality ?? '', {
    ...issuerBox,
    y: nameBottom,
    color: COLORS.muted,
  });
};

const drawAmountPanel = (pdf, { fee, payment }, y) => {
  const panelHeight = 86;
  const textBox = { x: MARGIN + GAP, width: CONTENT_WIDTH - 2 * GAP, color: COLORS.text };
  pdf.roundedRect(MARGIN, y, CONTENT_WIDTH, panelHeight, 10).fill(COLORS.primaryTint);
  const labelBottom = drawText(pdf, 'Received with thanks', { ...textBox, y: y + 12 });
  const amountBottom = drawText(pdf, formatMoney(payment.amount, fee.currency), {
    ...textBox,
    y: labelBottom,
    size: 26,
    isBold: true,
    color: COLORS.primary,
  });
  drawText(pdf, describePayment(payment), {
    ...textBox,
    y: amountBottom,
  });
  return y + panelHeight;
};

const drawRows = (pdf, rows, top, isBold = false) => {
  let y = top;
  for (const [label, value] of rows) {
    const color = isBold ? COLORS.text : COLORS.muted;
    drawText(pdf, label, { x: MARGIN, y, width: LABEL_WIDTH, isBold, color });
    const valueBottom = drawText(pdf, value, {
      x: MARGIN + LABEL_WIDTH,
      y,
      width: CONTENT_WIDTH - LABEL_WIDTH,
      isBold,
      color: COLORS.text,
      align: 'right',
      maxLines: 3,
    });
    y = valueBottom + 6;
  }
  return y;
};

const drawDivider = (pdf, y) => {
  pdf.rect(MARGIN, y + 4, CONTENT_WIDTH, 0.75).fill(COLORS.divider);
  return y + 14;
};

const drawFooter = (pdf) => {
  const y = PAGE_HEIGHT - MARGIN - 4;
  pdf
    .save()
    .translate(MARGIN - 4, y - 6)
    .scale(0.25);
  pdf.path(LOGO_PATHS.lane).lineWidth(13).lineCap('round').stroke(COLORS.primary);
  pdf.path(LOGO_PATHS.dot).fill(COLORS.accent).restore();
  drawText(pdf, 'Recorded by the provider with Chalklane. No money passes through Chalklane.', {
    x: MARGIN + 22,
    y,
    width: CONTENT_WIDTH - 22,
    size: 8,
    color: COLORS.muted,
  });
};

const listDetailRows = (fee) =>
  [
    ['Student', fee.studentName],
    ['Batch', fee.batchName],
    ['For', fee.note],
    ['Due date', formatDateWithYear(fee.dueDate)],
  ].filter(([, value]) => value);

/** Counts the credits up to `payment` only, so later ones do not alter its receipt. */
const getAmountsAfterPayment = ({ fee, payment }) => {
  const creditCount = fee.credits.findIndex(({ id }) => id === payment.id) + 1;
  return calculateAmounts({ ...fee, credits: fee.credits.slice(0, creditCount) });
};

const drawReceipt = (pdf, receipt) => {
  const { fee, payment } = receipt;
  const amounts = getAmountsAfterPayment(receipt);
  const amountRows = [
    ['Fee', fee.amount],
    ['Discount', amounts.discountedAmount],
    ['Waived', amounts.waivedAmount],
    ['Paid earlier', amounts.paidAmount - payment.amount],
    ['This payment', payment.amount],
  ]
    .filter(([, amount]) => amount > 0)
    .map(([label, amount]) => [label, formatMoney(amount, fee.currency)]);
  const balanceText =
    amounts.balance > 0 ? formatMoney(amounts.balance, fee.currency) : 'Paid in full';

  pdf.rect(0, 0, PAGE_WIDTH, 8).fill(COLORS.board);
  let y = drawHeader(pdf, receipt, MARGIN);
  y = drawAmountPanel(pdf, receipt, y + GAP);
  y = drawRows(pdf, listDetailRows(fee), y + GAP);
  y = drawRows(pdf, amountRows, drawDivider(pdf, y));
  drawRows(pdf, [['Balance', balanceText]], drawDivider(pdf, y), true);
  drawFooter(pdf);
};

/** Builds the receipt of a payment that `user` may read. A reverted payment has none. */
export const buildReceipt = async (context, user, paymentId) => {
  const payment = requireFound(await queries.findActivePayment(context.db, paymentId));
  const fee = await getFee(context, user, payment.feeId);
  const receiptNumber = formatReceiptNumber(payment.receiptNumber);
  const bytes = await buildPdf({ size: 'A5', info: { Title: `Receipt ${receiptNumber}` } }, (pdf) =>
    drawReceipt(pdf, { fee, payment }),
  );
  return { fileName: `receipt-${receiptNumber}.pdf`, bytes };
};
