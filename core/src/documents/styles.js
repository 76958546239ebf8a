import { toCssString } from './markup.js';
import { PAPERS } from './papers.js';

const BASE_CSS = `
* { box-sizing: border-box; margin: 0; }
html { background: #fff; color-scheme: light; -webkit-text-size-adjust: 100%; }
body {
  --ink: #0f172a; --muted: #4b5563; --rule: #e5e7eb; --accent: #166534; --tint: #dcfce7; --band: #f1f5f9;
  color: var(--ink);
  font: 10pt/1.4 -apple-system, Inter, Roboto, 'Segoe UI', 'Noto Sans', 'Helvetica Neue', Arial, sans-serif;
  font-variant-ligatures: no-common-ligatures;
  overflow-wrap: anywhere;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
header, .parties { display: flex; justify-content: space-between; align-items: flex-start; gap: 1em 2em; }
header { padding-bottom: 1.4em; border-bottom: 2px solid var(--accent); }
header > :first-child, .parties > :first-child { flex: 1; }
h1 { color: var(--accent); font-size: 1.9em; line-height: 1.2; }
h2 { margin: 1.6em 0 0.6em; font-size: 1em; break-after: avoid; }
.company-name { font-size: 1.4em; font-weight: 700; line-height: 1.3; margin-bottom: 0.2em; }
.identity { max-width: 52%; text-align: right; }
.parties { margin: 1.6em 0; }
.party-name { font-size: 1.15em; font-weight: 700; }
.facts { max-width: 58%; }
.strong { font-weight: 600; }
.muted, dt { color: var(--muted); }
.detail { color: var(--muted); font-size: 0.9em; font-weight: 400; }
.narrow-only { display: none; }
.multiline { white-space: pre-line; }
dl > div { display: flex; justify-content: space-between; gap: 1.5em; padding: 0.1em 0; }
dt { flex-shrink: 0; }
dd { text-align: right; }
table { width: 100%; border-collapse: collapse; }
thead { display: table-header-group; }
tr, .unbroken, .highlight { break-inside: avoid; }
.table + .unbroken { break-before: avoid; }
th, td { padding: 0.45em 0.7em; text-align: left; vertical-align: top; }
th { background: var(--band); font-weight: 600; white-space: nowrap; }
td { border-bottom: 1px solid var(--rule); }
.entry, .item { min-width: 6.5em; }
.entry .detail bdi { display: inline-block; }
.number { text-align: right; }
.number, .compact { white-space: nowrap; }
.tag {
  padding: 0.1em 0.5em; border-radius: 1em; background: var(--tint); color: var(--accent);
  font-size: 0.8em; font-weight: 700; white-space: nowrap;
}
.totals { width: fit-content; min-width: min(100%, 22em); margin: 1em 0 0 auto; }
.totals dl > div { padding: 0.2em 0.7em; }
.highlight {
  display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 1.5em; margin: 0.7em 0; padding: 0.6em;
  border-radius: 6px; background: var(--tint); color: var(--accent); font-size: 1.15em; font-weight: 700;
}
.notice { margin: 1.2em 0; padding: 0.6em 0.7em; border: 1px solid var(--muted); border-radius: 6px; }
.signature { width: 20em; max-width: 100%; margin-top: 1.5em; }
.signature img { display: block; max-width: 100%; height: 5.5em; object-fit: contain; }
.signature .detail { padding-top: 0.3em; border-top: 1px solid var(--muted); }
@media screen {
  body { margin: 0 auto; }
  .table { overflow-x: auto; }
}`;

const CSS_BY_PAPER = {
  a4: `
.entry .detail { display: inline; margin-left: 0.6em; }
@media screen { body { max-width: 210mm; padding: min(16mm, 6vw); } }
@media screen and (max-width: 480px) {
  body { padding: 18px 14px; font-size: clamp(10px, 3.3vw, 13px); }
  header, .parties, dl > div { column-gap: 1em; }
  h1 { font-size: 1.4em; line-height: 1.3; }
  .company-name { font-size: 1.25em; }
  th, td { padding: 0.6em 0.35em; }
  .entry .detail { display: block; margin: 0; }
  .narrow-only { display: inline; }
  .wide-only { display: none; }
}`,
  // A thermal head prints black only.
  roll: `
body { --ink: #000; --muted: #000; --rule: #000; --accent: #000; --tint: none; --band: none; }
body { padding: 0 1px; font-size: 9pt; }
header, .parties { flex-direction: column; align-items: stretch; gap: 0.7em; }
header { padding-bottom: 0.8em; border-bottom-width: 1px; text-align: center; }
h1 { font-size: 1.4em; }
.identity, .facts { max-width: none; }
.identity { text-align: center; }
.parties { margin: 0.8em 0; }
th, td { padding: 0.35em 0; }
th + th, td + td { padding-left: 0.8em; }
th { border-top: 1px solid; border-bottom: 1px solid; }
td { border-bottom-style: dotted; }
.highlight + .table th { border-top: 0; }
.tag { border: 1px solid; }
.totals { width: 100%; margin-top: 0.5em; }
.totals dl > div { padding: 0.1em 0; }
.highlight { margin: 0.4em 0; padding: 0.4em 0; border-top: 1px solid; border-bottom: 1px solid; border-radius: 0; }
.signature { width: 100%; margin-top: 0.8em; }
@media screen { body { max-width: 80mm; padding: 6mm 4mm; } }`,
};

function buildFooterCss(footerText) {
  return `
@page {
  color: #4b5563;
  font: 8pt Inter, Roboto, 'Segoe UI', 'Noto Sans', sans-serif;
  @bottom-left { content: ${toCssString(footerText)}; }
  @bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); white-space: nowrap; }
}`;
}

export function buildDocumentCss(paper, footerText) {
  const { widthMm, heightMm, marginMm } = PAPERS[paper];
  const pageCss = `@page { size: ${widthMm}mm ${heightMm}mm; margin: ${marginMm}mm; }`;
  // A roll has no footer: ink at the foot of a short receipt would make the printer feed the whole page.
  const footerCss = paper === 'roll' ? '' : buildFooterCss(footerText);
  return pageCss + footerCss + BASE_CSS + CSS_BY_PAPER[paper];
}
