import { countDaysBetween } from '@roadtill/core';
import { importDirectory } from '@roadtill/server';
import { Random } from './Random.js';
import { planRounds } from './rounds.js';
import { getEventTime, MORNING_END_MINUTE } from './workday.js';

/*
 * Each file in activities/ exports `scheduleEvents(day)`, which calls `day.schedule(minuteOfDay, run)`. Events run in
 * time order and write with `day.submit(actor, [[type, payload], ...])`. `day` also has `date`, `daysAgo`, `rounds`,
 * `users` (by their key in DEMO_USERS), `company`, `records` and `random`.
 */
const activities = await importDirectory(new URL('activities/', import.meta.url));

function runEvents({ simulation, users, today, now }, date, isIncluded) {
  const { records, company } = simulation;
  const events = [];
  let eventTime;
  const day = {
    date,
    daysAgo: countDaysBetween(date, today),
    rounds: planRounds(date, users),
    users,
    company,
    records,
    random: new Random('day', date),
    schedule: (minute, run) => events.push({ minute, run }),
    submit: (...args) => simulation.submit(eventTime, ...args),
  };
  for (const { scheduleEvents } of activities) scheduleEvents(day);
  for (const { minute, run } of events.filter(isIncluded).sort((left, right) => left.minute - right.minute)) {
    eventTime = getEventTime({ date, minute, timeZone: company.timeZone, now });
    run();
  }
}

export function simulateMorning(context, date) {
  runEvents(context, date, ({ minute }) => minute <= MORNING_END_MINUTE);
}

export function simulateAfternoon(context, date) {
  runEvents(context, date, ({ minute }) => minute > MORNING_END_MINUTE);
}
