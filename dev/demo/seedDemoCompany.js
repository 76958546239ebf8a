import { addDaysToDate, getDateInZone } from '@roadtill/core';
import { subDays } from 'date-fns/subDays';
import { ensureAccounts } from './accounts.js';
import { addCodeRequests } from './codeRequests.js';
import { addSyncedPhones } from './phones.js';
import { buildSetupOperations } from './setupOperations.js';
import { simulateAfternoon, simulateMorning } from './simulateDay.js';
import { Simulation } from './Simulation.js';

const HISTORY_DAYS = 372;

// A first download picks recent documents by commit time, so each of these days gets its own commit.
const RECENT_DAYS = 16;

/**
 * Creates the demo company if it is missing, and adds trade from the last simulated morning up to this morning.
 * Returns `{ companyId, users, refusals }`.
 */
export async function seedDemoCompany(dependencies, { historyDays = HISTORY_DAYS } = {}) {
  const now = dependencies.clock.now();
  const foundedAt = subDays(now, historyDays);
  const users = await ensureAccounts({ ...dependencies, clock: { now: () => foundedAt } });
  const { companyId } = users.admin;
  const simulation = await Simulation.load(dependencies, companyId);
  if (!(await simulation.findLastDate())) {
    simulation.submit(foundedAt.toISOString(), users.admin, buildSetupOperations(users));
    await simulation.commit();
  }

  const today = getDateInZone(now, simulation.company.timeZone);
  const firstRecentDate = addDaysToDate(today, -RECENT_DAYS);
  const context = { simulation, users, today, now };
  let date = await simulation.findLastDate();
  while (date < today) {
    simulateAfternoon(context, date);
    if (date >= firstRecentDate) await simulation.commit();
    date = addDaysToDate(date, 1);
    simulateMorning(context, date);
  }
  await simulation.commit();
  await addCodeRequests(simulation, users);
  await addSyncedPhones(dependencies, users);
  return { companyId, users, refusals: simulation.refusals };
}
