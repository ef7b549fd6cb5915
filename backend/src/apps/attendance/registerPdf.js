/** The printable register: A4 landscape, students by days, with each month on pages of its own. */
import {
  getEnrolmentDayStatus,
  listEnrolmentsInRange,
} from '@chalklane/common/attendance/batchMonth';
import { DAY_STATUSES } from '@chalklane/common/attendance/dayStatuses';
import {
  countMarks,
  formatPercent,
  getAttendancePercent,
  MARKS,
} from '@chalklane/common/attendance/marks';
import { getDayPlan } from '@chalklane/common/attendance/schedule';
import { PALETTES } from '@chalklane/common/brand';
import {
  DAY_LABELS,
  formatDays,
  formatMonth,
  formatTimeRange,
  getDayOfWeek,
  getMonth,
  listDates,
} from '@chalklane/common/dates';
import { joinCaption } from '@chalklane/common/text';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { buildPdf, drawCells, drawText } from '../../platform/documents/pdf.js';

const COLORS = PALETTES.light;
const LEFT = 32;
const WIDTH = 778;
const TABLE_TOP = 80;
const FOOTER_TOP = 560;
const HEADER_HEIGHT = 26;
const ROW_HEIGHT = 14;
const ROWS_PER_PAGE = 30;
const NAME_WIDTH = 140;
const TOTAL_WIDTH = 26;
const TOTAL_HEADINGS = [...MARKS.map((mark) => DAY_STATUSES[mark].letter), '%'];
const DAYS_WIDTH = WIDTH - NAME_WIDTH - TOTAL_HEADINGS.length * TOTAL_WIDTH;
const LEGEND = Object.values(DAY_STATUSES)
  .filter(({ letter }) => letter)
  .map(({ letter, label }) => `${letter} = ${label}`);

const listPages = (batch, range) => {
  const allDates = listDates(range.from, range.to);
  return [...new Set(allDates.map(getMonth))].flatMap((month) => {
    const dates = allDates.filter((date) => getMonth(date) === month);
    const enrolments = listEnrolmentsInRange(batch, { from: dates[0], to: dates.at(-1) });
    const pageCount = Math.max(1, Math.ceil(enrolments.length / ROWS_PER_PAGE));
    return Array.from({ length: pageCount }, (_, index) => ({
      month,
      dates,
      enrolments: enrolments.slice(index * ROWS_PER_PAGE, (index + 1) * ROWS_PER_PAGE),
      hasDayTotals: index === pageCount - 1,
    }));
  });
};

/** Returns the `{x, width}` of each day's column, followed by those of the totals. */
const listColumns = (dates) => {
  const dayWidth = DAYS_WIDTH / dates.length;
  const daysLeft = LEFT + NAME_WIDTH;
  return [
    ...dates.map((_, index) => ({ x: daysLeft + index * dayWidth, width: dayWidth })),
    ...TOTAL_HEADINGS.map((_, index) => ({
      x: daysLeft + DAYS_WIDTH + index * TOTAL_WIDTH,
      width: TOTAL_WIDTH,
    })),
  ];
};

const drawTitle = (pdf, batch, month) => {
  const box = { x: LEFT, y: 30, size: 16, isBold: true };
  drawText(pdf, batch.batchName, { ...box, width: WIDTH - 160, color: COLORS.text });
  drawText(pdf, formatMonth(month), {
    ...box,
    width: WIDTH,
    color: COLORS.primary,
    align: 'right',
  });
  const caption = joinCaption([
    batch.listingName,
    formatDays(batch.days),
    formatTimeRange(batch.start, batch.end),
  ]);
  drawText(pdf, caption, { x: LEFT, y: 54, width: WIDTH, color: COLORS.muted });
};

/** Each of `cells` is `{text, tone?}`, for the column at the same index. */
const drawRow = (pdf, { y: top, label, cells, columns, isBold = false }) => {
  const y = top + 2;
  const size = 7.5;
  drawText(pdf, label, {
    x: LEFT + 5,
    y,
    width: NAME_WIDTH - 10,
    size,
    isBold,
    color: COLORS.text,
  });
  const filledCells = cells
    .map(({ text = '', tone = 'text' }, index) => ({
      text: String(text),
      centerX: columns[index].x + columns[index].width / 2,
      color: COLORS[tone],
      // Absences have to stand out on a black-and-white printout too.
      isBold: isBold || tone === 'danger',
    }))
    .filter(({ text }) => text !== '');
  drawCells(pdf, filledCells, { y, size });
};

const drawGrid = (pdf, { columns, shadedColumns, rowCount }) => {
  const bodyTop = TABLE_TOP + HEADER_HEIGHT;
  const bottom = bodyTop + rowCount * ROW_HEIGHT;
  for (const { x, width } of shadedColumns) {
    pdf.rect(x, bodyTop, width, bottom - bodyTop).fill(COLORS.mutedTint);
  }
  pdf.rect(LEFT, TABLE_TOP, WIDTH, HEADER_HEIGHT).fill(COLORS.primaryTint);
  pdf.rect(LEFT, TABLE_TOP, WIDTH, bottom - TABLE_TOP);
  for (const { x } of columns) pdf.moveTo(x, TABLE_TOP).lineTo(x, bottom);
  for (let y = bodyTop; y < bottom; y += ROW_HEIGHT) pdf.moveTo(LEFT, y).lineTo(LEFT + WIDTH, y);
  pdf.lineWidth(0.25).stroke(COLORS.inputBorder);
};

const buildStudentRow = (batch, enrolment, dates) => {
  const counts = countMarks(dates.map((date) => enrolment.marks[date]));
  const dayCells = dates.map((date) => {
    const status = getEnrolmentDayStatus(batch, enrolment, date, batch.today);
    return { text: DAY_STATUSES[status].letter, tone: DAY_STATUSES[status].tone };
  });
  const totals = [
    ...MARKS.map((mark) => counts[mark]),
    formatPercent(getAttendancePercent(counts)),
  ];
  return {
    label: enrolment.studentName,
    cells: [...dayCells, ...totals.map((text) => ({ text }))],
  };
};

const drawTable = (pdf, batch, { dates, enrolments, hasDayTotals }) => {
  const columns = listColumns(dates);
  const dayCounts = dates.map((date) =>
    countMarks(batch.enrolments.map(({ marks }) => marks[date])),
  );
  const rows = enrolments.map((enrolment) => buildStudentRow(batch, enrolment, dates));
  if (hasDayTotals) {
    const cells = dayCounts.map((counts) => ({
      text: counts.markedCount ? counts.attendedCount : '',
    }));
    rows.push({ label: 'Attended', cells, isBold: true });
  }
  const shadedColumns = dates.flatMap((date, index) =>
    getDayPlan(batch, date).times || dayCounts[index].markedCount ? [] : columns[index],
  );
  drawGrid(pdf, { columns, shadedColumns, rowCount: rows.length });

  const weekdays = dates.map((date) => DAY_LABELS[getDayOfWeek(date)].slice(0, 2));
  const headings = [...dates.map((date) => Number(date.slice(8))), ...TOTAL_HEADINGS];
  drawRow(pdf, {
    y: TABLE_TOP,
    label: '',
    cells: weekdays.map((text) => ({ text, tone: 'muted' })),
    columns,
  });
  drawRow(pdf, {
    y: TABLE_TOP + HEADER_HEIGHT - ROW_HEIGHT,
    label: 'Student',
    cells: headings.map((text) => ({ text })),
    columns,
    isBold: true,
  });
  rows.forEach((row, index) =>
    drawRow(pdf, { ...row, columns, y: TABLE_TOP + HEADER_HEIGHT + index * ROW_HEIGHT }),
  );
};

const drawFooter = (pdf, pageLabel) => {
  const style = { x: LEFT, y: FOOTER_TOP, width: WIDTH, size: 7.5, color: COLORS.muted };
  drawText(pdf, joinCaption([...LEGEND, 'Late counts as attended']), style);
  drawText(pdf, joinCaption(['Chalklane', pageLabel]), { ...style, align: 'right' });
};

/** `batch` holds the enrolments' marks and the calendar entries of `range`. */
export const buildRegisterPdf = (batch, range) => {
  const options = {
    layout: 'landscape',
    autoFirstPage: false,
    info: { Title: `Attendance register: ${batch.batchName}` },
  };
  return buildPdf(options, async (pdf) => {
    const pages = listPages(batch, range);
    for (const [index, page] of pages.entries()) {
      pdf.addPage();
      drawTitle(pdf, batch, page.month);
      drawTable(pdf, batch, page);
      drawFooter(pdf, `Page ${index + 1} of ${pages.length}`);
      // A year of a large batch is hundreds of pages, and other requests must not wait for it.
      await yieldToEventLoop();
    }
  });
};
