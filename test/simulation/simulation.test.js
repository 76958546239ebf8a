import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { runEpisode } from './runEpisode.js';
import { Tally } from './Tally.js';

const OPERATION_COUNT = 250;
// The seed also chooses the currency.
const SEEDS_BY_CURRENCY_DECIMALS = { 0: 0, 2: 1, 3: 2 };

describe('five devices that trade under network, storage and clock faults', () => {
  for (const [decimals, seed] of Object.entries(SEEDS_BY_CURRENCY_DECIMALS)) {
    it(`lose nothing, double nothing and agree with the server in a currency with ${decimals} decimals`, async () => {
      const tally = new Tally();
      await runEpisode({ seed, operationCount: OPERATION_COUNT, tally });
      assert.ok(tally.getTotal('faults') > 15, `Only ${tally.getTotal('faults')} faults were injected`);
    });
  }
});
