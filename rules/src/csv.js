// Writes CSV that a spreadsheet opens as it was meant.

// Without it, Excel reads the file in the machine's own code page.
const BYTE_ORDER_MARK = '\ufeff';

// A spreadsheet runs text that starts like a formula, and turns 0042, 1E5 or 3-4 into a number.
const READS_AS_MORE_THAN_TEXT =
  /^\s*[=+\-@\uff1d\uff0b\uff0d\uff20]|^[\t\r]|^0\d+$|^\d{12,}$|^\d+e\d+$|^\d+[-/]\d+$/i;

function toCell(value) {
  if (typeof value !== 'string') return value ?? '';
  const text = READS_AS_MORE_THAN_TEXT.test(value) ? `'${value}` : value;
  return /[",;\t\r\n]/.test(text) ? `"${text.replaceAll('"', '""')}"` : text;
}

const toLine = (cells) => `${cells.map(toCell).join(',')}\r\n`;

/** Rows alone, to follow what `toCsv` gave for the same columns. */
export function toCsvRows(columns, rows) {
  const readers = Object.values(columns);
  return rows.map((row) => toLine(readers.map((read) => read(row)))).join('');
}

/** `columns` maps each heading to a function that gives a row's number, text or null. */
export const toCsv = (columns, rows) =>
  BYTE_ORDER_MARK + toLine(Object.keys(columns)) + toCsvRows(columns, rows);
