import { isolateText, joinIsolated, markup } from './markup.js';

/** A small second line made of the truthy `parts`. Renders nothing without any. */
export function renderDetail(...parts) {
  const text = joinIsolated(...parts);
  return text && markup`<div class="detail">${text}</div>`;
}

/** `facts` is `[[label, value]]`. Falsy entries and entries without a value are skipped. */
export function renderFacts(facts) {
  const rows = facts
    .filter((fact) => fact && fact[1])
    .map(([label, value]) => markup`<div><dt>${label}</dt><dd>${isolateText(value)}</dd></div>`);
  return rows.length > 0 && markup`<dl>${rows}</dl>`;
}

/**
 * A table whose heading repeats on every page and whose rows are never split.
 * `columns` is `[{ title, render(row), kind?: 'number' | 'compact' }]`. Falsy entries are skipped.
 */
export function renderTable(columns, rows) {
  const visibleColumns = columns.filter(Boolean);
  const headings = visibleColumns.map(({ title, kind }) => markup`<th class="${kind}">${title}</th>`);
  const renderRow = (row) =>
    markup`<tr>${visibleColumns.map(({ render, kind }) => markup`<td class="${kind}">${render(row)}</td>`)}</tr>`;
  return markup`<div class="table"><table>
    <thead><tr>${headings}</tr></thead>
    <tbody>${rows.map(renderRow)}</tbody>
  </table></div>`;
}

/** The figure that matters, on a band of its own. */
export function renderHighlight(label, value) {
  return markup`<div class="highlight"><span>${label}</span> ${isolateText(value)}</div>`;
}

/** `total` is `[label, value]`; `before` and `after` are facts. */
export function renderTotals({ before = [], total, after = [] }) {
  return markup`<div class="totals unbroken">${renderFacts(before)}${renderHighlight(...total)}${renderFacts(after)}</div>`;
}

export function renderHeading(title) {
  return markup`<h2>${title}</h2>`;
}

export function renderNotice(title, text) {
  return markup`<p class="notice multiline"><b>${title}</b> ${isolateText(text)}</p>`;
}

/** `image` is a PNG data URI. Without it, only the caption made of `captionParts` is printed. */
export function renderSignature(image, ...captionParts) {
  const isInlinePng = image?.startsWith('data:image/png;base64,');
  return markup`<div class="signature unbroken">
    ${isInlinePng && markup`<img alt="Signature" src="${image}">`}${renderDetail(...captionParts)}
  </div>`;
}

/** Keeps `blocks` on one page. */
export function renderUnbroken(...blocks) {
  return markup`<div class="unbroken">${blocks}</div>`;
}
