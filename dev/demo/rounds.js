import { getDemoId } from './ids.js';
import { Random } from './Random.js';
import { DEMO_SHOPS } from './shops.js';
import { DEMO_USERS, DRIVER_KEYS } from './users.js';
import { toMinuteOfDay } from './workday.js';

const ARRIVAL_MINUTES = ['09:00', '10:15', '11:45', '13:15', '14:20', '15:30'].map(toMinuteOfDay);

/** Returns each van's round on `date`. It depends on the date alone, so future rounds can be planned too. */
export function planRounds(date, users) {
  return DRIVER_KEYS.map((userKey) => {
    const { vanNumber } = DEMO_USERS[userKey];
    const random = new Random('round', date, vanNumber);
    const territory = DEMO_SHOPS.filter((shop) => shop.vanNumber === vanNumber);
    const stops = random.pickMany(territory, ARRIVAL_MINUTES.length).map((shop, index) => {
      const arrivalMinute = ARRIVAL_MINUTES[index] + random.nextInteger(0, 30);
      return { shop, arrivalMinute, departureMinute: arrivalMinute + random.nextInteger(12, 25) };
    });
    return {
      rep: users[userKey],
      warehouseId: getDemoId('van', vanNumber),
      journalId: getDemoId('cash', vanNumber),
      stops,
    };
  });
}
