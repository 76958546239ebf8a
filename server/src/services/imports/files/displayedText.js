import { isAnyCurrencySign, isCurrencySign } from '../cells/currencySigns.js';

// read-excel-file reads an error such as #N/A as an empty cell, and drops number formats: the zeros of "00000" and the
// sign of a foreign currency. It has no option for either, so those cells are first turned into their displayed text.

const CELL_PATTERN = /<c ([^<>]*[^<>/])>(?:<f[^<>]*>(?:[^<]*<\/f>)?)?<v>([^<]*)<\/v>/g;
// In a format code: [$€-407], any other bracket, a padding character, "EUR", or a bare symbol.
const FORMAT_TOKEN_PATTERN = /\[\$([^\]-]+)|\[[^\]]*|_.|&quot; ?([A-Z]{3}) ?&quot;|(\p{Sc})/gu;

const getAttribute = (tag, name) => tag.match(`(?:^|\\s)${name}="([^"]*)"`)?.[1];

function createDisplayFormat(formatCode, currency) {
  if (/^0{2,64}$/.test(formatCode)) {
    return (value) => (/^\d+$/.test(value) ? value.padStart(formatCode.length, '0') : undefined);
  }
  const foreignSign = [...formatCode.matchAll(FORMAT_TOKEN_PATTERN)]
    .flatMap((match) => match.slice(1))
    .find((sign) => sign && isAnyCurrencySign(sign) && !isCurrencySign(sign, currency));
  return foreignSign && ((value) => `${foreignSign} ${value}`);
}

/** Returns, by style index, a function from a number to its displayed text, or undefined where the number suffices. */
export function listDisplayFormats(stylesXml, currency) {
  const formatsById = new Map();
  for (const [tag] of stylesXml.matchAll(/<numFmt [^<>]*>/g)) {
    formatsById.set(
      getAttribute(tag, 'numFmtId'),
      createDisplayFormat(getAttribute(tag, 'formatCode') ?? '', currency),
    );
  }
  const cellStylesXml = stylesXml.slice(stylesXml.indexOf('<cellXfs'), stylesXml.indexOf('</cellXfs>'));
  return [...cellStylesXml.matchAll(/<xf\b[^<>]*>/g)].map(([tag]) => formatsById.get(getAttribute(tag, 'numFmtId')));
}

export function restoreDisplayedText(sheetXml, displayFormats) {
  if (!displayFormats.some(Boolean) && !sheetXml.includes('t="e"')) return sheetXml;
  return sheetXml.replace(CELL_PATTERN, (cellXml, attributes, value) => {
    const type = getAttribute(attributes, 't') ?? 'n';
    if (type !== 'n' && type !== 'e') return cellXml;
    const text = type === 'e' ? value : displayFormats[getAttribute(attributes, 's')]?.(value);
    return value && text ? `<c r="${getAttribute(attributes, 'r')}" t="str"><v>${text}</v>` : cellXml;
  });
}
