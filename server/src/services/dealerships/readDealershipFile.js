// Reads a spreadsheet of dealerships, saved as CSV, with the rules of the form that creates one.
import { IMPORT_COLUMNS, NEW_DEALERSHIP_FIELDS } from '@dealer-car-buying/rules/dealerships';
import { isBlank, readFields } from '@dealer-car-buying/rules/fields';
import { formatNumber } from '@dealer-car-buying/rules/formats';
import { PROFILE_FIELDS } from '@dealer-car-buying/rules/routing';
import { spellingLookup, tidyLine } from '@dealer-car-buying/rules/typed';
import { CsvError, parse } from 'csv-parse/sync';
import { ensureString } from 'ensure-string';
import { Refusal } from '../../utils/errors.js';
import { inShortSlices } from '../../utils/inSlices.js';

const MAX_ROWS = 5000;
const MAX_ROWS_ABOVE_HEADINGS = 30;
const DELIMITERS = [',', ';', '\t', '|'];
const SAVE_AS = 'Save the sheet as "CSV UTF-8" and choose it again';

// What a wrong encoding leaves: a lost or control character, a split accent, or a Mac's apostrophe.
const GARBLED = /[\uFFFDÕ]|[^\P{Cc}\s]|[ÂÃ][\xA0-\xBF]|â€/u;

const FIELD_NAMES = Object.keys(IMPORT_COLUMNS);
const findColumn = spellingLookup(
  FIELD_NAMES,
  Object.fromEntries(FIELD_NAMES.map((name) => [name, IMPORT_COLUMNS[name].headings])),
);
const fieldOf = (heading) => findColumn(heading.replace(/\([^()]*\)/g, ''));
const headingOf = (name) => IMPORT_COLUMNS[name].headings[0];

function parseRows(text, delimiter, options) {
  const leniently = { relax_column_count: true, relax_quotes: true, ltrim: true };
  const lineEnds = { record_delimiter: ['\r\n', '\n', '\r'] };
  return parse(text, { delimiter, ...leniently, ...lineEnds, ...options });
}

/** The row near the top, and the delimiter, that give the most headings that we know. */
function findHeadings(text) {
  const top = { to: MAX_ROWS_ABOVE_HEADINGS + 1, skip_records_with_error: true };
  const [best] = DELIMITERS.flatMap((delimiter) =>
    parseRows(text, delimiter, top).map((cells, index) => {
      const fields = cells.map(fieldOf);
      return { delimiter, index, fields, known: fields.filter(Boolean) };
    }),
  ).sort((a, b) => b.known.length - a.known.length);

  if (!best || best.known.length < 2) {
    const headings = FIELD_NAMES.map(headingOf).join(', ');
    throw new Refusal('invalid', `No row has the headings ${headings}. ${SAVE_AS}`);
  }
  const twice = best.known.find((name, index) => best.known.indexOf(name) !== index);
  if (twice) throw new Refusal('invalid', `Two columns hold "${headingOf(twice)}". Remove one`);
  const missing = FIELD_NAMES.filter(
    (name) => !IMPORT_COLUMNS[name].isOptional && !best.known.includes(name),
  );
  if (missing.length) {
    throw new Refusal('invalid', `No column is headed ${missing.map(headingOf).join(' or ')}`);
  }
  return best;
}

// Spreadsheets keep a number's leading zero by writing ="0491…" or '0491….
const unwrap = (cell) => cell.trim().replace(/^="(.*)"$|^'(?=[\d+])/, '$1');

/** What a spreadsheet, or a quote or comma out of place, has done to a row. */
function findDamage(cells, typed, fields) {
  if (Object.values(typed).some((cell) => GARBLED.test(cell))) {
    return `A character could not be read. ${SAVE_AS}`;
  }
  if (cells.slice(fields.length).some((cell) => !isBlank(cell))) {
    return 'It has more cells than there are headings. Put quotes around a cell that holds commas';
  }
  const rounded = ['licenceNumber', 'phone'].find((name) => /^\d[.,]\d+E\+\d+$/i.test(typed[name]));
  return (
    rounded &&
    `The spreadsheet rounded the ${headingOf(rounded)} to ${typed[rounded]}. Format that column as text`
  );
}

function readRow({ cells, line }, fields) {
  const cellOf = (name) => unwrap(cells[fields.indexOf(name)] ?? '');
  const typed = Object.fromEntries(FIELD_NAMES.map((name) => [name, cellOf(name)]));
  const lists = Object.keys(PROFILE_FIELDS).map((name) => [name, [typed[name]]]);
  const { values, errors } = readFields(NEW_DEALERSHIP_FIELDS, {
    ...typed,
    ...Object.fromEntries(lists),
  });
  const problem = findDamage(cells, typed, fields) ?? Object.values(errors).join('. ');
  return { line, name: values.name ?? tidyLine(typed.name).slice(0, 80), values, problem };
}

async function readRows(text) {
  const { delimiter, index, fields } = findHeadings(text);
  const isHeadings = (cells) => fields.every((name, at) => name === fieldOf(cells[at] ?? ''));
  const rows = parseRows(text, delimiter)
    .map((cells, at) => ({ cells, line: at + 1 }))
    .slice(index + 1)
    .filter(({ cells }) => !cells.every(isBlank) && !isHeadings(cells));
  if (rows.length > MAX_ROWS) {
    throw new Refusal('too_large', `A file can hold at most ${formatNumber(MAX_ROWS)} dealerships`);
  }
  const read = [];
  await inShortSlices(rows, (slice) => read.push(...slice.map((row) => readRow(row, fields))));
  return read;
}

/** Resolves to `{ line, name, values, problem }` for each row. `line` is a spreadsheet's number. */
export async function readDealershipFile(bytes) {
  try {
    return await readRows(ensureString(bytes));
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new Refusal('invalid', `Line ${error.records + 1} opens a quote that is never closed`);
  }
}
