import assert from 'node:assert/strict';
import { ApiScenario } from '../support/api/ApiScenario.js';

const PRIVATE_TEXT = 'Confidential';
const PRIVATE_VALUE_PATTERN = new RegExp(`${PRIVATE_TEXT}|[0-9a-f]{8}-[0-9a-f-]{27}|[A-Z]+-\\d{6}`, 'g');

// A refused sale, payment or return by one of the company's users goes to its Managers.
const REVIEW_TABLES = ['review_items', 'notifications', 'commits', 'commit_counters'];

/** Returns the company's rows as one text per table. */
async function readCompanyTables({ id, server: { database } }) {
  const [tables] = await database.query(
    "SELECT table_name AS name FROM information_schema.columns WHERE table_schema = 'public' AND column_name = 'company_id'",
  );
  const columns = tables.map(
    ({ name }) => `(SELECT string_agg(t::text, '' ORDER BY t::text) FROM ${name} t WHERE company_id = $id) AS ${name}`,
  );
  const [[textsByTable]] = await database.query(`SELECT ${columns.join(', ')}`, { bind: { id } });
  return textsByTable;
}

/** Returns the company's names, ids and document numbers that `response` holds and `request` did not. */
function listDisclosedValues({ request, response }, textsByTable) {
  const requestText = JSON.stringify(request);
  const values = new Set(response.bytes.toString().match(PRIVATE_VALUE_PATTERN));
  const isStored = (value) => Object.values(textsByTable).some((text) => text?.includes(value));
  return [...values].filter((value) => !requestText.includes(value) && isStored(value));
}

async function prepareCells(scenario, situation, rows) {
  const cells = [];
  for (const row of rows.filter(({ isPublic }) => !isPublic || situation.includesPublicRows)) {
    for (const cell of situation.listCells(row)) {
      const permittedCaller = row.roles.includes(cell.role) ? scenario[cell.role] : scenario.admin;
      const request = await row.build(scenario, permittedCaller);
      cells.push({ ...cell, row, request, label: `${row.name} (${cell.role})` });
    }
  }
  return cells;
}

/**
 * Sends every row's valid request in one situation, and asserts that the refused ones disclose and change nothing.
 * `send(client, cell, scenario)` returns the response, and `assertOutcome(cell)` checks it against `cell.refusal`.
 */
export async function checkSituation(server, situation, { rows, populate, send, assertOutcome }) {
  const scenario = await ApiScenario.create(server, PRIVATE_TEXT);
  await populate?.(scenario);
  const cells = await prepareCells(scenario, situation, rows);
  const client = await situation.arrange?.(scenario);
  async function sendCell(cell) {
    cell.response = await send(client ?? scenario[cell.role], cell, scenario);
    assertOutcome(cell);
  }

  const tablesBefore = await readCompanyTables(scenario.company);
  const refusedCells = cells.filter(({ refusal }) => refusal);
  for (const cell of refusedCells) {
    await sendCell(cell);
    assert.deepEqual(listDisclosedValues(cell, tablesBefore), [], `${cell.label} disclosed data`);
  }
  const tablesAfter = await readCompanyTables(scenario.company);
  const isReviewed = refusedCells.some(({ row, refusal }) => row.type && refusal === 'feature_disabled');
  const checkedTables = Object.keys(tablesAfter).filter((name) => !isReviewed || !REVIEW_TABLES.includes(name));
  const changedTables = checkedTables.filter((name) => tablesAfter[name] !== tablesBefore[name]);
  assert.deepEqual(changedTables, []);

  for (const cell of cells.filter(({ refusal }) => !refusal)) {
    await sendCell(cell);
    if (cell.row.hasData) assert.notDeepEqual(listDisclosedValues(cell, tablesBefore), [], `${cell.label} is empty`);
  }
}
