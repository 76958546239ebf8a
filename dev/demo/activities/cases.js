import { getDemoId } from '../ids.js';

const DAYS_BETWEEN_CASES = 4;
const MAX_AGE_DAYS = 45;
const ANSWER_MINUTE = 10 * 60;
const MILLISECONDS_PER_DAY = 86_400_000;

const TOPICS = [
  {
    subject: 'Crushed boxes in the last delivery',
    notes: 'Two boxes at the bottom of the stack were crushed.',
    answer: 'Take them back on the next visit and credit them.',
  },
  {
    subject: 'Asks for an earlier visit',
    notes: 'The lunch rush makes late mornings hard for them.',
    answer: 'They move up the route from next week.',
  },
  {
    subject: 'Wants a copy of last month’s statement',
    notes: 'Their accountant needs it by Friday.',
    answer: 'Sent to the accountant this morning.',
  },
  {
    subject: 'Asks about longer payment terms',
    notes: 'They are opening a second counter.',
    answer: 'We will look again once the overdue invoices are paid.',
  },
  {
    subject: 'Short dates on juice',
    notes: 'The last cases had only three weeks left.',
    answer: 'The depot has a fresh batch. Swap any that are unsold.',
  },
];

function advanceCases(day) {
  for (const { id, subject, status, date } of day.records.list('cases')) {
    const topic = TOPICS.find((candidate) => candidate.subject === subject);
    if (!topic || status === 'closed' || date === day.date) continue;
    const changes =
      status === 'open'
        ? { status: 'in_progress', note: 'I have called the shop and am looking into it.' }
        : { status: 'closed', note: topic.answer };
    day.submit(day.users.csr, [['case.update', { id, ...changes }]]);
  }
}

export function scheduleEvents(day) {
  if (day.daysAgo > MAX_AGE_DAYS) return;
  day.schedule(ANSWER_MINUTE, () => advanceCases(day));

  const dayNumber = Date.parse(day.date) / MILLISECONDS_PER_DAY;
  const round = day.rounds[dayNumber % day.rounds.length];
  if (!round || (day.daysAgo > 1 && dayNumber % DAYS_BETWEEN_CASES !== 0)) return;
  const [{ shop, arrivalMinute }] = round.stops;
  const { subject, notes } = TOPICS[dayNumber % TOPICS.length];
  const payload = { id: getDemoId('case', day.date), customerId: shop.id, subject, notes };
  day.schedule(arrivalMinute + 10, () => day.submit(round.rep, [['case.open', payload]]));
}
