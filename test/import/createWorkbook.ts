import { strToU8, zipSync } from 'fflate';

const RELATIONSHIP_TYPE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

type Rows = readonly (readonly (string | number)[])[];

function formatSheet(rows: Rows): string {
  const rowElements = rows.map((cells, rowIndex) => {
    const cellElements = cells.map((cell, columnIndex) => {
      const address = `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`;
      return typeof cell === 'number'
        ? `<c r="${address}"><v>${cell}</v></c>`
        : `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
    });
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  return `<worksheet><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

/** Builds a minimal xlsx file of at most 26 columns. Text is not XML-escaped. */
export function createWorkbook(sheets: Record<string, Rows>): Uint8Array {
  const names = Object.keys(sheets);
  const sheetElements = names.map((name, index) => `<sheet name="${name}" r:id="rId${index}"/>`);
  const relationships = names.map(
    (_, index) =>
      `<Relationship Id="rId${index}" Type="${RELATIONSHIP_TYPE}/worksheet" Target="worksheets/${index}.xml"/>`,
  );
  return zipSync({
    'xl/workbook.xml': strToU8(
      `<workbook xmlns:r="${RELATIONSHIP_TYPE}"><sheets>${sheetElements.join('')}</sheets></workbook>`,
    ),
    'xl/_rels/workbook.xml.rels': strToU8(`<Relationships>${relationships.join('')}</Relationships>`),
    ...Object.fromEntries(
      Object.values(sheets).map((rows, index) => [`xl/worksheets/${index}.xml`, strToU8(formatSheet(rows))]),
    ),
  });
}
