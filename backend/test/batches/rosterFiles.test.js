import assert from 'node:assert/strict';
import { test } from 'node:test';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import { buildWorkbook } from '../../../test/factories/workbooks.js';
import { parseRoster } from '../../src/apps/batches/import/roster.js';

const SHEET_PATH = 'xl/worksheets/sheet1.xml';
const HEADER = 'Name,Phone,Joined';
const BODY = 'Diya Rao,9845012345,2026-06-01\nआरव शर्मा,9845054321,2026-07-15';
const CLEAN_CSV = `${HEADER}\n${BODY}`;
const TYPED_CELLS = [
  ['Name', 'Phone', 'Joined'],
  ['Diya Rao', 9845012345, new Date('2026-06-01')],
  ['आरव शर्मा', 919845054321, new Date('2026-07-15')],
];
const EXPECTED_STUDENTS = [
  ['Diya Rao', '+919845012345', '2026-06-01'],
  ['आरव शर्मा', '+919845054321', '2026-07-15'],
];

const parseRows = async (content, options) =>
  (await parseRoster(Buffer.from(content), { country: 'IN', ...options })).rows;

const parseStudents = async (content, options) =>
  (await parseRows(content, options))
    .filter(({ outcome }) => outcome !== 'skipped')
    .map(({ studentName, studentPhone, joinedAt }) => [studentName, studentPhone, joinedAt]);

const parseOneRow = async ({ name = 'Diya', phone = '', date = '' }, options) =>
  (await parseRows(`Name\tPhone\tJoined\n${name}\t${phone}\t${date}`, options))[0];

const buildEditedWorkbook = async (appendedRowsXml) => {
  const files = unzipSync(await buildWorkbook({ Students: TYPED_CELLS }));
  const xml = strFromU8(files[SHEET_PATH]).replace(
    '</sheetData>',
    `${appendedRowsXml}</sheetData>`,
  );
  return Buffer.from(zipSync({ ...files, [SHEET_PATH]: Buffer.from(xml) }));
};

for (const [description, content] of Object.entries({
  'a clean CSV file': CLEAN_CSV,
  'a byte order mark and CRLF': `\uFEFF${CLEAN_CSV.replaceAll('\n', '\r\n')}`,
  'semicolons with a sep line': `sep=;\n${CLEAN_CSV.replaceAll(',', ';')}`,
  tabs: CLEAN_CSV.replaceAll(',', '\t'),
  'pipes with spaces': CLEAN_CSV.replaceAll(',', ' | '),
  'other headings': `STUDENT'S NAME,Parent Mob. No.,Date of Admission\n${BODY}`,
  'Hindi headings': `छात्र का नाम,मोबाइल नंबर,प्रवेश तिथि\n${BODY}`,
  'titles above the header': `Students\nBright Minds, Koramangala\n\n${CLEAN_CSV}`,
  'empty rows and a total': `${CLEAN_CSV.replaceAll('\n', '\n,,\n\n')}\nTotal,2,`,
  'a repeated header': `${HEADER}\n${BODY.replace('\n', `\n${HEADER}\n`)}`,
  'no header': BODY,
  'a title and no header': `Class 10 Maths\n${BODY}`,
  'similar columns in another order': [
    'Sl,Father’s name,Date of birth,DOJ,WhatsApp,Student name',
    '1,Girish Rao,2011-02-03,2026-06-01,9845012345,Diya Rao',
    '2,Manoj Sharma,2011-04-05,2026-07-15,9845054321,आरव शर्मा',
  ].join('\n'),
  'first and last names': `First name,Last name,Phone,Joined\n${BODY.replaceAll(' ', ',')}`,
  'typed lines': '1. Diya Rao - 98450 12345 1/6/26\n2) आरव शर्मा (+91 98450-54321) 15 July 2026',
  'xlsx number and date cells': await buildWorkbook({ Students: TYPED_CELLS }),
  'xlsx with a cover sheet': await buildWorkbook({ Cover: [['2026']], Students: TYPED_CELLS }),
  'xlsx formatted to the last row': await buildEditedWorkbook(
    '<row r="1048576" ht="12"><c r="XFD1048576" s="0"/></row>',
  ),
})) {
  test(`reads ${description}`, async () => {
    assert.deepEqual(await parseStudents(content), EXPECTED_STUDENTS);
  });
}

test('reads each spelling of a phone number', async () => {
  for (const phone of [
    '098450-12345',
    '0091 98450 12345',
    '(+91) 98450 12345',
    '9845012345.0',
    '9,845,012,345',
    '9.845012345E+09',
    '="09845012345"',
    "'9845012345",
    '९८४५०१२३४५',
    '\u202A+91 98450\u00A012345\u202C',
    '9845012345 / 9845054321',
    '9845012345 (mother)',
  ]) {
    assert.equal((await parseOneRow({ phone })).studentPhone, '+919845012345', phone);
  }
});

test('reads each spelling of a date', async () => {
  for (const date of [
    '01/09/2026',
    '1.9.26',
    '2026/9/1',
    '20260901',
    '1-Sep-26',
    '1st Sept 2026',
    'Tuesday, September 1, 2026',
    '2026-09-01 00:00:00',
    '46266',
  ]) {
    assert.equal((await parseOneRow({ date })).joinedAt, '2026-09-01', date);
  }
});

test('a listing in the United States reads the month first', async () => {
  assert.equal((await parseOneRow({ date: '1/9/2026' }, { country: 'US' })).joinedAt, '2026-01-09');
});

const MONTH_FIRST_CSV = 'Name,Joined\nDiya,06/01/2026\nKabir,07/15/2026';

test('an ambiguous date is not guessed when another contradicts the country’s order', async () => {
  assert.match((await parseRows(MONTH_FIRST_CSV))[0].message, /day first or month first/);
});

test('dateOrder resolves ambiguous dates', async () => {
  const rows = await parseRows(MONTH_FIRST_CSV, { dateOrder: 'monthFirst' });
  assert.equal(rows[0].joinedAt, '2026-06-01');
});

test('headings in an unknown language are not read as a student', async () => {
  assert.deepEqual(await parseStudents('பெயர்,கைபேசி\nதியா,9845012345'), [
    ['தியா', '+919845012345', null],
  ]);
});

test('a first student without a phone is not read as a title or a header', async () => {
  const students = await parseStudents('Kabir\nZoya, no phone\nDiya, 9845012345');
  assert.deepEqual(
    students.map(([name]) => name),
    ['Kabir', 'Zoya', 'Diya'],
  );
});

test('a row that is guessed to be the header is reported', async () => {
  const [{ studentName, outcome }] = await parseRows('Kabir, will ask\nDiya, 9845012345');
  assert.deepEqual([studentName, outcome], ['Kabir', 'skipped']);
});

test('a column of phones under another heading is read, with its mistyped numbers', async () => {
  const rows = await parseRows('Name,Parent contact\nDiya,9845012345\nZoya,98450');
  assert.deepEqual([rows[0].studentPhone, rows[1].outcome], ['+919845012345', 'invalid']);
});

test('an admission number is not read as a phone', async () => {
  assert.equal((await parseRows('Name,Admission no\nDiya,9845012345'))[0].studentPhone, null);
});

test('a row without a header reports the words that were left out', async () => {
  assert.equal((await parseRows('Diya, Kabir'))[0].message, 'Left out: “Kabir”');
});

test('sheetIndex selects a sheet', async () => {
  const workbook = await buildWorkbook({ Morning: TYPED_CELLS, Evening: [['Kabir']] });
  assert.deepEqual(await parseStudents(workbook, { sheetIndex: 1 }), [['Kabir', null, null]]);
});

for (const [description, cells, expectedMessage] of [
  ['no name', { name: '', phone: '9845012345' }, /name is missing/],
  ['a name that is too long', { name: 'a'.repeat(81) }, /over 80 characters/],
  ['a name saved in the wrong encoding', { name: '??? ?????' }, /letters of this name were lost/],
  ['a short phone', { phone: '98450' }, /“98450” is not a valid phone number/],
  ['a rounded phone', { phone: '9.84501E+09' }, /spreadsheet shortened/],
  ['an impossible date', { date: '31/02/2026' }, /not a valid date/],
  ['a date out of range', { date: '1 Jan 1999' }, /not between 2000 and 2099/],
]) {
  test(`a row with ${description} is invalid and names the cause`, async () => {
    const { outcome, message } = await parseOneRow(cells);
    assert.equal(outcome, 'invalid');
    assert.match(message, expectedMessage);
  });
}

const buildNameList = (rowCount) =>
  Array.from({ length: rowCount }, (_, index) => `Diya ${index},`).join('\n');

test('2,000 rows below a header are within the limit', async () => {
  assert.equal((await parseStudents(`${HEADER}\n${buildNameList(2000)}`)).length, 2000);
});

const oversizedWorkbook = await buildEditedWorkbook(' '.repeat(20_000_000));

/** Overwrites the sheet's unpacked size in its local header and in the central directory. */
const falsifyUnpackedSize = (workbook) => {
  const copy = Buffer.from(workbook);
  copy.writeUInt32LE(1000, copy.indexOf(SHEET_PATH) - 8);
  copy.writeUInt32LE(1000, copy.lastIndexOf(SHEET_PATH) - 22);
  return copy;
};

for (const [description, content, statusCode, message] of [
  ['Windows-1252 text', Buffer.from('Name\nZoë', 'latin1'), 400, /save it as “CSV UTF-8”/],
  ['UTF-16 text', Buffer.from('Name\nDiya', 'utf16le'), 400, /save it as “CSV UTF-8”/],
  ['an unclosed quote', `${HEADER}\n"Diya,9845012345\nKabir,`, 400, /Line 2 has a quotation mark/],
  ['only empty rows', '\n,,\n', 400, /empty/],
  ['only a header', HEADER, 400, /no students/],
  ['two possible name columns', 'Nom,Ville,Portable\nDiya,Pune,9845012345', 400, /heading “Name”/],
  ['a million empty lines', '\n'.repeat(1_000_000), 413, /too many lines/],
  ['2,001 rows', buildNameList(2001), 413, /up to 2,000 rows/],
  ['a truncated workbook', (await buildEditedWorkbook('')).subarray(0, 600), 400, /damaged/],
  ['a workbook that unpacks to 20 MB', oversizedWorkbook, 413, /too large/],
  [
    'a workbook that understates its size',
    falsifyUnpackedSize(oversizedWorkbook),
    413,
    /too large/,
  ],
  [
    'a workbook with a value in its last cell',
    await buildEditedWorkbook('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>'),
    413,
    /too large/,
  ],
]) {
  test(`refuses ${description}`, async () => {
    await assert.rejects(parseRows(content), { statusCode, message });
  });
}
