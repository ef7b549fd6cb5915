import { LANE, LOGO_PATHS, PALETTES } from '@chalklane/common/brand';
import { joinCaption } from '@chalklane/common/text';
import QRCode from 'qrcode';
import { buildPdf, drawText } from '../../platform/documents/pdf.js';
import { ConflictError } from '../../platform/errors.js';
import { getListing, getOwnedListing } from '../listings/service.js';
import { describeListing } from './listingText.js';

const colors = PALETTES.light;

// In points, on a 595 × 842 page. The board is inset because home printers cannot reach the edge.
const BOARD = { x: 24, y: 24, width: 547, height: 396 };
const CONTENT = { x: 56, width: 483 };
const DETAILS = { x: 56, y: 456, width: 312 };
const QR_CODE = { x: 395, y: 460, size: 144 };
const VALUE_WIDTH = 132;
const FOOTER_Y = 776;

const MAX_DETAIL_ROWS = 3;

/** The size and line count of a name, by its greatest length. */
const NAME_STYLES = [
  { maxLength: 15, size: 54, maxLines: 2, y: 104 },
  { maxLength: 30, size: 46, maxLines: 2, y: 92 },
  { maxLength: 60, size: 32, maxLines: 3, y: 92 },
  { maxLength: Infinity, size: 25, maxLines: 4, y: 90 },
];

// The path's own y values are scaled, since scaling the page would also thin the stroke.
const LANE_FLATNESS = 0.35;
const FLAT_LANE_PATH = LANE.path.replace(
  /(-?\d+) (\d+)/g,
  (_, x, y) => `${x} ${y * LANE_FLATNESS}`,
);

const drawBoard = (pdf) => {
  const traceBoard = () => pdf.roundedRect(BOARD.x, BOARD.y, BOARD.width, BOARD.height, 20);
  traceBoard().fill(colors.board);
  pdf.save();
  traceBoard().clip();
  pdf
    .translate(BOARD.x, 326)
    .scale(BOARD.width / LANE.width)
    .lineCap('round');
  pdf.path(FLAT_LANE_PATH).lineWidth(22).strokeColor(colors.chalk, 0.14).stroke();
  pdf.path(FLAT_LANE_PATH).lineWidth(2).dash(6, { space: 8 }).strokeColor(colors.chalk, 1).stroke();
  pdf.circle(268, 44 * LANE_FLATNESS, 8).fill(colors.accent);
  pdf.restore();
};

const drawHeading = (pdf, { name }, text) => {
  drawText(pdf, text.category.toUpperCase(), {
    ...CONTENT,
    y: 60,
    size: 15,
    isBold: true,
    color: colors.accent,
  });
  const nameStyle = NAME_STYLES.find(({ maxLength }) => name.length <= maxLength);
  const chalkStyle = { ...CONTENT, color: colors.chalk };
  const summaryY = drawText(pdf, name, { ...chalkStyle, ...nameStyle, isBold: true }) + 8;
  const highlightsY =
    drawText(pdf, text.summary, { ...chalkStyle, y: summaryY, size: 20, maxLines: 2 }) + 8;
  drawText(pdf, joinCaption(text.highlights.slice(0, 4)), {
    ...chalkStyle,
    y: highlightsY,
    size: 14,
  });
};

const drawLabel = (pdf, label, y) =>
  drawText(pdf, label, { ...DETAILS, y, size: 11, isBold: true, color: colors.primary }) + 4;

/** Draws `{title, value}` rows under a label, and returns the y coordinate of the next section. */
const drawRows = (pdf, { label, rows, valueColor, y }) => {
  const omittedCount = rows.length - MAX_DETAIL_ROWS;
  const titleWidth = DETAILS.width - VALUE_WIDTH;
  let rowY = drawLabel(pdf, omittedCount > 0 ? `${label} (${omittedCount} more online)` : label, y);
  for (const { title, value } of rows.slice(0, MAX_DETAIL_ROWS)) {
    drawText(pdf, title, {
      x: DETAILS.x,
      y: rowY,
      width: titleWidth,
      size: 13,
      color: colors.text,
    });
    drawText(pdf, value, {
      x: DETAILS.x + titleWidth,
      y: rowY,
      width: VALUE_WIDTH,
      size: 13,
      color: valueColor,
      isBold: true,
      align: 'right',
    });
    rowY += 23;
  }
  return rowY + 20;
};

const drawDetails = (pdf, { address }, text) => {
  const timingsY = drawRows(pdf, {
    label: 'FEES',
    rows: text.fees,
    valueColor: colors.success,
    y: DETAILS.y,
  });
  const addressY = drawRows(pdf, {
    label: 'TIMINGS',
    rows: text.timings,
    valueColor: colors.text,
    y: timingsY,
  });
  drawText(pdf, address, {
    ...DETAILS,
    y: drawLabel(pdf, 'WHERE', addressY),
    size: 13,
    color: colors.text,
    maxLines: 4,
  });
};

const drawQrCode = (pdf, url) => {
  const { x, y, size } = QR_CODE;
  const { modules } = QRCode.create(url);
  const moduleSize = size / modules.size;
  for (let row = 0; row < modules.size; row += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      if (modules.get(row, column))
        pdf.rect(x + column * moduleSize, y + row * moduleSize, moduleSize, moduleSize);
    }
  }
  pdf.fill(colors.text);
  const captionStyle = { x, width: size, align: 'center' };
  const hintY = drawText(pdf, 'Scan to enquire', {
    ...captionStyle,
    y: y + size + 16,
    size: 18,
    isBold: true,
    color: colors.primary,
  });
  drawText(pdf, 'Use your phone’s camera', {
    ...captionStyle,
    y: hintY,
    size: 11,
    color: colors.muted,
  });
};

const drawFooter = (pdf, url) => {
  pdf.rect(CONTENT.x, FOOTER_Y - 14, CONTENT.width, 0.75).fill(colors.divider);
  pdf
    .save()
    .translate(CONTENT.x, FOOTER_Y)
    .scale(28 / 96);
  pdf.roundedRect(0, 0, 96, 96, 22).fill(colors.board);
  pdf.path(LOGO_PATHS.lane).lineWidth(13).lineCap('round').stroke(colors.chalk);
  pdf.path(LOGO_PATHS.dot).fill(colors.accent).restore();
  drawText(pdf, 'Chalklane', {
    x: CONTENT.x + 36,
    y: FOOTER_Y + 4,
    width: 90,
    size: 15,
    isBold: true,
    color: colors.text,
  });
  drawText(pdf, url, {
    x: CONTENT.x + 120,
    y: FOOTER_Y + 9,
    width: CONTENT.width - 120,
    size: 9,
    color: colors.muted,
    align: 'right',
  });
  pdf.link(CONTENT.x, FOOTER_Y, CONTENT.width, 28, url);
};

/**
 * Returns the A4 poster of a published listing that `user` owns. It shows what a guest may see,
 * without the badge and the rating, which can change after it is printed.
 */
export const buildPoster = async (context, user, listingId) => {
  if (!(await getOwnedListing(context, user, listingId)).published) {
    throw new ConflictError('listing_not_published', 'Publish this listing to get its poster');
  }
  const listing = await getListing(context, null, listingId);
  const text = describeListing(listing);
  return buildPdf({ info: { Title: listing.name } }, (pdf) => {
    drawBoard(pdf);
    drawHeading(pdf, listing, text);
    drawDetails(pdf, listing, text);
    drawQrCode(pdf, listing.publicUrl);
    drawFooter(pdf, listing.publicUrl);
  });
};
