import { addDaysToDate, getRouteId, hasPin, OPEN_PIN_REQUESTS_BY_CUSTOMER, summarizeVisit } from '@roadtill/core';
import { getDemoId } from '../ids.js';
import { Random } from '../Random.js';
import { planRounds } from '../rounds.js';
import { DEMO_SHOPS } from '../shops.js';
import { getTownPosition } from '../town.js';
import { getPositionAt } from '../trade.js';
import { toMinuteOfDay } from '../workday.js';

const HISTORY_DAYS = 60;
const PLANNED_DAYS = 7;
const SKIP_REASONS = ['Shop closed', 'Out of time', 'Asked me not to come'];
const NOTES = [
  'Wants a price for a full pallet',
  'New buyer from next month',
  'Fridge is being repaired',
  'Come before noon next time',
];

function publishMissingRoutes(day, date) {
  for (const { rep, stops } of planRounds(date, day.users)) {
    if (day.records.get('routes', getRouteId(rep.id, date))?.publishedAt) continue;
    const customerIds = stops.map(({ shop }) => shop.id);
    day.submit(day.users.manager, [['route.publish', { repId: rep.id, date, customerIds }]]);
  }
}

function readRouteNotifications(day, rep) {
  const isUnread = ({ userId, kind, readAt }) => userId === rep.id && kind === 'route' && !readAt;
  const ids = day.records
    .list('notifications')
    .filter(isUnread)
    .map(({ id }) => id);
  if (ids.length > 0) day.submit(rep, [['notification.read', { ids }]]);
}

function choosePosition(random, shop) {
  if (random.nextBoolean(3)) return undefined;
  const offsetDegrees = random.nextBoolean(3) ? 0.005 : random.nextInteger(0, 30) / 100_000;
  return { ...getPositionAt(shop), lng: shop.lng + offsetDegrees };
}

function scheduleVisit(day, rep, { shop, arrivalMinute, departureMinute }) {
  const id = getDemoId('visit', day.date, shop.id);
  const random = new Random(id);
  const position = choosePosition(random, shop);
  day.schedule(arrivalMinute, () => day.submit(rep, [['visit.checkIn', { id, customerId: shop.id, position }]]));
  day.schedule(departureMinute, () => {
    const visit = day.records.get('visits', id);
    if (!visit) return;
    const isBuyerAway = summarizeVisit(day.records, visit).outcome === 'noOrder' && random.nextBoolean(30);
    const note = random.nextBoolean(8) ? random.pickOne(NOTES) : '';
    day.submit(rep, [['visit.checkOut', { id, note, outcome: isBuyerAway ? 'buyerAway' : undefined }]]);
  });
}

/** Now and then a day ends with an unplanned visit, or with a late addition that the rep skips. */
function scheduleException(day, { rep, stops }) {
  const random = new Random('exception', day.date, stops[0].shop.vanNumber);
  const plannedIds = stops.map((stop) => stop.shop.id);
  const shop = random.pickOne(
    DEMO_SHOPS.filter(({ id, vanNumber }) => vanNumber === stops[0].shop.vanNumber && !plannedIds.includes(id)),
  );
  const minute = toMinuteOfDay('16:35');
  if (random.nextBoolean(10)) {
    scheduleVisit(day, rep, { shop, arrivalMinute: minute, departureMinute: minute + 8 });
  } else if (random.nextBoolean(15)) {
    day.schedule(minute, () => {
      day.submit(day.users.manager, [
        ['route.publish', { repId: rep.id, date: day.date, customerIds: [...plannedIds, shop.id] }],
      ]);
      const id = getDemoId('visit', day.date, shop.id);
      day.submit(rep, [['visit.skip', { id, customerId: shop.id, reason: random.pickOne(SKIP_REASONS) }]]);
    });
  }
}

function requestMissingPin(day) {
  const customer = day.records.list('customers').find((candidate) => !hasPin(candidate));
  if (!customer || day.records.find(OPEN_PIN_REQUESTS_BY_CUSTOMER, customer.id).length > 0) return;
  const position = { ...getTownPosition(-420, 260), accuracyM: 8 };
  day.submit(day.rounds[0].rep, [['pin.request', { customerId: customer.id, position }]]);
}

export function scheduleEvents(day) {
  if (day.daysAgo > HISTORY_DAYS) return;
  day.schedule(toMinuteOfDay('06:30'), () => {
    for (let offset = 0; offset < PLANNED_DAYS; offset++) publishMissingRoutes(day, addDaysToDate(day.date, offset));
  });
  for (const round of day.rounds) {
    day.schedule(toMinuteOfDay('06:00'), () => readRouteNotifications(day, round.rep));
    for (const stop of round.stops) scheduleVisit(day, round.rep, stop);
    scheduleException(day, round);
  }
  if (day.daysAgo === 0) day.schedule(toMinuteOfDay('10:00'), () => requestMissingPin(day));
}
