import { renderFacts } from './blocks.js';
import { isolateText, markup, renderStyleElement } from './markup.js';
import { buildDocumentCss } from './styles.js';

const CONTENT_POLICY = "default-src 'none'; img-src data:; style-src 'unsafe-inline'";

function renderMutedLines(lines) {
  return lines.filter(Boolean).map((line) => markup`<div class="muted multiline">${isolateText(line)}</div>`);
}

export function describeCustomerParty(label, { name, code, address, phone }) {
  return { label, name, lines: [address, phone, `Customer ${code}`] };
}

/**
 * Returns the complete HTML of a document: the company's letterhead, the other party, and `body`.
 *
 * @param {object} content `{ title, subtitle, party: { label, name, lines }, facts, body, footerText? }`. `body` is
 *   markup or an array of it. `footerText` is repeated on every A4 page.
 * @param {object} options `{ company, paper }`, where `paper` is a key of PAPERS.
 */
export function renderLayout({ title, subtitle, party, facts, body, footerText }, { company, paper }) {
  const documentTitle = `${title} ${subtitle}`;
  return markup`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="${CONTENT_POLICY}">
<title>${documentTitle}</title>
${renderStyleElement(buildDocumentCss(paper, footerText ?? documentTitle))}
</head>
<body>
<header>
  <div>
    <div class="company-name">${isolateText(company.name)}</div>
    ${renderMutedLines([company.address, company.phone, company.taxId && `Tax ID ${company.taxId}`])}
  </div>
  <div class="identity"><h1>${title}</h1><div class="strong">${isolateText(subtitle)}</div></div>
</header>
<main>
  <div class="parties">
    <div>
      <div class="detail">${party.label}</div>
      <div class="party-name">${isolateText(party.name)}</div>
      ${renderMutedLines(party.lines)}
    </div>
    <div class="facts">${renderFacts(facts)}</div>
  </div>
  ${body}
</main>
</body>
</html>`.toString();
}
