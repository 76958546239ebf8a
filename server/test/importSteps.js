import assert from 'node:assert/strict';
import { processImportRows } from '@roadtill/core';

export function uploadImportFile(client, kind, content, choices = {}) {
  const form = new FormData();
  form.append('choices', JSON.stringify(choices));
  form.append('file', new Blob([content]), 'file.csv');
  return client.post(`/imports/${kind}/read`, form);
}

/** Sends the rows of a reading to the `action` endpoint, and returns them with their results. */
export async function sendImportRows(client, kind, reading, { action = 'apply', warehouseId } = {}) {
  async function sendBatch(rows) {
    const { status, body } = await client.post(`/imports/${kind}/${action}`, {
      rows,
      warehouseId,
      countedAt: reading.readAt,
    });
    assert.equal(status, 200, body.error?.message);
    return body;
  }
  const { rows, error } = await processImportRows(reading.rows, { kind, action, sendBatch });
  assert.ifError(error);
  return rows;
}

export async function importContent(client, kind, content, { answers, ...options } = {}) {
  const { body } = await uploadImportFile(client, kind, content, { answers });
  assert.ok(body.rows, JSON.stringify(body));
  return sendImportRows(client, kind, body, options);
}
