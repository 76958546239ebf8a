import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { runEpisode } from './runEpisode.js';
import { Tally } from './Tally.js';

const OPERATIONS_PER_EPISODE = 2500;

const { values } = parseArgs({
  options: {
    seed: { type: 'string', default: String(randomInt(1_000_000)) },
    operations: { type: 'string', default: '100000' },
  },
});
for (const [name, value] of Object.entries(values)) {
  if (!/^\d+$/.test(value)) throw new Error(`--${name} must be a whole number, got "${value}"`);
}

const tally = new Tally();
const getRemainingCount = () => Number(values.operations) - tally.getTotal('saved');

for (let seed = Number(values.seed); getRemainingCount() > 0; seed += 1) {
  await runEpisode({ seed, operationCount: Math.min(getRemainingCount(), OPERATIONS_PER_EPISODE), tally });
  console.log(
    `Seed ${seed} passed: ${tally.getTotal('saved')} operations and ${tally.getTotal('faults')} faults so far`,
  );
}
console.log(tally.counts);
