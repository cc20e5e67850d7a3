import Papa from 'papaparse';

export type DecimalSeparator = '.' | ',';
export type CsvCell = string | number | null;

/** Leading apostrophes are part of the pattern, which makes the escape reversible. */
const FORMULA_PATTERN = /^['\s]*[=+\-@]|^'*[\t\r]/;
const BYTE_ORDER_MARK = '\uFEFF';

/** Prefixes an apostrophe to text that a spreadsheet would evaluate. */
function escapeFormula(text: string): string {
  return FORMULA_PATTERN.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text) ? text.slice(1) : text;
}

/** Formats rows as Excel expects them: UTF-8 with a byte-order mark, CRLF, and semicolons where the decimal mark is a comma. */
export function formatCsv(rows: readonly (readonly CsvCell[])[], decimalSeparator: DecimalSeparator): string {
  const formatCell = (cell: CsvCell) =>
    typeof cell === 'number' ? String(cell).replace('.', decimalSeparator) : escapeFormula(cell ?? '');
  const body = Papa.unparse(
    rows.map((row) => row.map(formatCell)),
    {
      delimiter: decimalSeparator === ',' ? ';' : ',',
      // LibreOffice splits on all three separators by default.
      quotes: (cell: string) => /[,;\t]/.test(cell) && !/^-?\d+,\d+$/.test(cell),
    },
  );
  return `${BYTE_ORDER_MARK}${body}\r\n`;
}
