import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { decodeSpreadsheetText } from '@roadtill/core';
import { createSmtpMailer, PdfService } from '@roadtill/server';
import Papa from 'papaparse';
import { startSmtpServer } from '../../server/test/smtpServer.js';
import { readPdfText } from '../journeys/support/pdfText.js';
import { ApiScenario } from '../support/api/ApiScenario.js';
import { callEndpoint } from '../support/api/callEndpoint.js';
import { addListedRecords, ENDPOINT_ROWS } from '../support/api/endpointRows.js';
import { OPERATION_ROWS } from '../support/api/operationRows.js';
import { startScenarioServer } from '../support/api/startScenarioServer.js';

// Each text has this word, which finds it again even if the rest is damaged.
const MARKER = 'Zed';
const TEXTS = {
  'markup, quotes and a formula': `=Zed<b>&lt;</b><!--"x",'y';--%s$1$&\\`,
  'right-to-left text and a line break': 'Zed متجر שלום\r\nBcc: a@example.com',
};

const smtpServer = await startSmtpServer();
const pdf = new PdfService({ chromiumPath: process.env.CHROMIUM_PATH });
const mailer = createSmtpMailer({ smtpUrl: smtpServer.url, mailFrom: 'office@example.com' });
const server = await startScenarioServer({ pdf, mailer });
after(() => Promise.all([server.stop(), pdf.close(), smtpServer.stop()]));

const removeWhitespace = (text) => text.replace(/\s/g, '');

/** Calls each endpoint whose name matches `pattern` as the Admin. Returns `{ name, ...response }` for each. */
function callEndpoints(scenario, pattern) {
  const call = async ({ name, route, build }) => {
    const response = await callEndpoint(scenario.admin, route, await build(scenario, scenario.admin));
    assert.equal(response.status, 200, `${name}: ${response.body.error?.message}`);
    return { name, ...response };
  };
  return Promise.all(ENDPOINT_ROWS.filter(({ name }) => pattern.test(name)).map(call));
}

function assertIntact(values, text) {
  const markedValues = values.filter((value) => value.includes(MARKER));
  assert.ok(markedValues.length > 0);
  assert.deepEqual(
    markedValues.filter((value) => !value.includes(text)),
    [],
  );
}

function listStrings(value) {
  return typeof value === 'string' ? [value] : Object.values(value ?? {}).flatMap(listStrings);
}

for (const [description, text] of Object.entries(TEXTS)) {
  describe(`names with ${description}`, () => {
    let scenario;
    let pdfResponses;
    before(async () => {
      scenario = await ApiScenario.create(server, text);
      await addListedRecords(scenario);
      pdfResponses = await callEndpoints(scenario, /pdf$/);
    });

    it('stay whole in pulls, lists and reports', async () => {
      const responses = await callEndpoints(scenario, /pull|history|lists|reports/);
      assertIntact(listStrings(responses.map(({ body }) => body)), text);
    });

    it('are found by a search for the same text', async () => {
      const { body } = await scenario.rep.get('/lists/customers', { search: text });
      assert.deepEqual(
        body.records.map(({ id }) => id),
        [scenario.customerId],
      );
    });

    it('stay one cell in every export, and never a formula', async () => {
      const responses = await callEndpoints(scenario, /exports/);
      const cells = responses.flatMap(({ body }) => Papa.parse(body, { delimiter: ',' }).data.flat());
      assertIntact(cells.map(decodeSpreadsheetText), text);
      assert.deepEqual(
        cells.filter((cell) => cell.startsWith(`=${MARKER}`)),
        [],
      );
    });

    it('are printed as typed in every PDF', async () => {
      // Text extraction reorders right-to-left runs, so only the others are compared.
      const latinRuns = text.split(/[^ -~]+/).map(removeWhitespace);
      for (const { name, bytes } of pdfResponses) {
        const pdfText = removeWhitespace(await readPdfText(bytes));
        const countOccurrences = (part) => pdfText.split(part).length - 1;
        assert.ok(countOccurrences(MARKER) > 0, name);
        for (const run of latinRuns.filter(Boolean))
          assert.equal(countOccurrences(run), countOccurrences(MARKER), `${name}: ${pdfText}`);
      }
    });

    it('stay inside the file name of a download', () => {
      const { headers } = pdfResponses.find(({ name }) => name.includes('statements'));
      assert.match(
        headers.get('content-disposition'),
        /^attachment; filename="Statement .?Zed([^"\\]|\\.)*\.pdf"(; filename\*=UTF-8''[^\s;]+)?$/,
      );
      assert.equal(headers.has('bcc'), false);
    });

    it('stay plain text in a mail, and add no recipient', async () => {
      const [{ body }] = await callEndpoints(scenario, /^POST \/users$/);
      const { recipients, html, subject, text: mailText } = smtpServer.messages.at(-1);
      assert.deepEqual([recipients, html], [[body.user.email], false]);
      assertIntact([subject, mailText].map(removeWhitespace), removeWhitespace(text));
    });
  });
}

it('a NUL in any text field of any operation is refused, and the field is named', async () => {
  const scenario = await ApiScenario.create(server);
  for (const { type, build } of OPERATION_ROWS) {
    const payload = await build(scenario, scenario.admin);
    const fields = Object.keys(payload).filter((field) => payload[field] === scenario.text);
    const operations = fields.map((field) => scenario.buildOperation(type, { ...payload, [field]: 'Corner\0Pantry' }));
    const { results } = await scenario.admin.push(operations);
    assert.deepEqual(
      results.map(({ error }) => error?.details.field),
      fields,
      type,
    );
  }
});

it('a direction override, which would reverse the amount beside a name, is removed', async () => {
  const { company, customerId } = await ApiScenario.create(server, 'Corner \u202ePantry');
  assert.equal((await company.getRecord('customers', customerId)).name, 'Corner Pantry');
});
