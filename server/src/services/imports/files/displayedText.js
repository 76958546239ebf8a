// read-excel-file reads an error such as #N/A as an empty cell, and 417 in the format "00000" without its zeros.
// It has no option for either, so those cells are turned into the text that a spreadsheet displays.

const CELL_PATTERN = /<c ([^<>]*[^<>/])>(?:<f[^<>]*>(?:[^<]*<\/f>)?)?<v>([^<]*)<\/v>/g;

const getAttribute = (tag, name) => tag.match(`(?:^|\\s)${name}="([^"]*)"`)?.[1];

/** Returns, by style index, the number of digits to which that style pads an integer, or undefined. */
export function listPaddedWidths(stylesXml) {
  const widthsByFormatId = new Map();
  for (const [tag] of stylesXml.matchAll(/<numFmt [^<>]*>/g)) {
    const formatCode = getAttribute(tag, 'formatCode');
    if (/^0{2,64}$/.test(formatCode)) widthsByFormatId.set(getAttribute(tag, 'numFmtId'), formatCode.length);
  }
  const cellStylesXml = stylesXml.slice(stylesXml.indexOf('<cellXfs'), stylesXml.indexOf('</cellXfs>'));
  return [...cellStylesXml.matchAll(/<xf\b[^<>]*>/g)].map(([tag]) =>
    widthsByFormatId.get(getAttribute(tag, 'numFmtId')),
  );
}

export function restoreDisplayedText(sheetXml, paddedWidths) {
  if (!paddedWidths.some(Boolean) && !sheetXml.includes('t="e"')) return sheetXml;
  return sheetXml.replace(CELL_PATTERN, (cellXml, attributes, value) => {
    const type = getAttribute(attributes, 't') ?? 'n';
    const width = type === 'n' && /^\d+$/.test(value) ? paddedWidths[getAttribute(attributes, 's')] : undefined;
    if (type !== 'e' && !width) return cellXml;
    return `<c r="${getAttribute(attributes, 'r')}" t="str"><v>${value.padStart(width, '0')}</v>`;
  });
}
