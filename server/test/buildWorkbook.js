import { strToU8, zipSync } from 'fflate';

const RELATIONSHIP_TYPES = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const FIRST_CUSTOM_FORMAT_ID = 164;

function buildCellXml(cell, address, formatCodes) {
  if (typeof cell === 'string') return `<c r="${address}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  if (typeof cell === 'number') return `<c r="${address}"><v>${cell}</v></c>`;
  if (cell.error) return `<c r="${address}" t="e"><f>NA()</f><v>${cell.error}</v></c>`;
  formatCodes.push(cell.format);
  return `<c r="${address}" s="${formatCodes.length}"><v>${cell.value}</v></c>`;
}

function buildSheetXml(rows, formatCodes) {
  const rowsXml = rows.map((cells, rowIndex) => {
    const getAddress = (columnIndex) => String.fromCharCode(65 + columnIndex) + (rowIndex + 1);
    const cellsXml = cells.map((cell, columnIndex) => buildCellXml(cell, getAddress(columnIndex), formatCodes));
    return cells.length > 0 ? `<row r="${rowIndex + 1}">${cellsXml.join('')}</row>` : '';
  });
  return `<worksheet><sheetData>${rowsXml.join('')}</sheetData></worksheet>`;
}

function buildStylesXml(formatCodes) {
  const formats = formatCodes.map(
    (code, index) => `<numFmt numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}" formatCode="${code}"/>`,
  );
  const styles = formatCodes.map((_code, index) => `<xf numFmtId="${FIRST_CUSTOM_FORMAT_ID + index}"/>`);
  return `<styleSheet><numFmts>${formats.join('')}</numFmts><cellXfs><xf numFmtId="0"/>${styles.join('')}</cellXfs></styleSheet>`;
}

/** Builds an .xlsx file from rows by sheet name. A cell is a string, a number, `{ value, format }` or `{ error }`. */
export function buildWorkbook(rowsBySheet, extraEntries) {
  const names = Object.keys(rowsBySheet);
  const formatCodes = [];
  const sheetEntries = names.map((name, index) => [
    `xl/worksheets/sheet${index}.xml`,
    buildSheetXml(rowsBySheet[name], formatCodes),
  ]);
  const sheets = names.map((name, index) => `<sheet name="${name}" sheetId="${index + 1}" r:id="sheet${index}"/>`);
  const relationships = [
    ...names.map(
      (_name, index) =>
        `<Relationship Id="sheet${index}" Type="${RELATIONSHIP_TYPES}/worksheet" Target="worksheets/sheet${index}.xml"/>`,
    ),
    `<Relationship Id="styles" Type="${RELATIONSHIP_TYPES}/styles" Target="styles.xml"/>`,
  ];
  const entries = [
    ...sheetEntries,
    ['xl/workbook.xml', `<workbook xmlns:r="${RELATIONSHIP_TYPES}"><sheets>${sheets.join('')}</sheets></workbook>`],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${relationships.join('')}</Relationships>`],
    ['xl/styles.xml', buildStylesXml(formatCodes)],
  ];
  const files = Object.fromEntries(entries.map(([path, xml]) => [path, strToU8(xml)]));
  return Buffer.from(zipSync({ ...files, ...extraEntries }, { mtime: '2026-01-01' }));
}
