import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isolateRightToLeft } from './bidi.js';

test('isolateRightToLeft wraps Arabic and Hebrew text', () => {
  assert.deepEqual(['بقالة', 'מכולת'].map(isolateRightToLeft), ['\u2068بقالة\u2069', '\u2068מכולת\u2069']);
});

test('isolateRightToLeft returns left-to-right text unchanged', () => {
  assert.equal(isolateRightToLeft('Café 24'), 'Café 24');
});
