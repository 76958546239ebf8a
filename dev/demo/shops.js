import { getDemoId } from './ids.js';
import { getTownPosition } from './town.js';

// `paymentDelayDays` is how long after the due date the shop pays. `orderScale` multiplies its quantities.
const ACCOUNT_TYPES = {
  cash: { creditLimit: 0, termsDays: 0, paymentDelayDays: 0, orderScale: 1 },
  prompt: { creditLimit: 2000, termsDays: 14, paymentDelayDays: -4, orderScale: 1 },
  slow: { creditLimit: 2500, termsDays: 14, paymentDelayDays: 25, orderScale: 1 },
  delinquent: { creditLimit: 1200, termsDays: 7, paymentDelayDays: 110, orderScale: 1 },
  large: { creditLimit: null, termsDays: 30, paymentDelayDays: -3, orderScale: 2, paysByBank: true },
};

// One list a van, in driving order. Each row is [name, address, metres east, metres north, account type].
const ROWS_BY_VAN = [
  [
    ['Harbour Mini Market', '14 Quay Road', -320, -140, 'slow'],
    ['Olive Tree Café', '2 Mill Lane', -780, -420, 'prompt'],
    ['The Net Loft', '9 Chandlers Walk', -1350, -260, 'prompt'],
    ['Ferry Kiosk', '1 Ferry Approach', -1980, -540, 'cash'],
    ['Lighthouse Stores', '63 Beacon Road', -2640, -180, 'prompt'],
    ['Seaview Hotel', '120 Marine Parade', -2910, 520, 'large'],
    ['Dune Campsite Shop', '5 Sandy Lane', -3150, 1380, 'delinquent'],
    ['Anchor Bakery', '27 Rope Street', -2380, 1720, 'prompt'],
    ['Nguyễn Family Grocery', '48 Cannery Row', -1820, 1240, 'prompt'],
    ['Saltmarsh Deli', '11 Heron Way', -1490, 1890, 'slow'],
    ['Westgate News', '3 Westgate', -960, 1460, 'cash'],
    ['Corner Pantry', '31 Elm Street', -1120, 780, 'prompt'],
    ['Boatyard Canteen', '7 Slipway Close', -1680, 430, 'prompt'],
    ['Market Cross Foods', '19 Market Street', -410, 390, 'prompt'],
  ],
  [
    ['Station Kiosk', '1 Station Square', 180, 460, 'cash'],
    ['Northgate Grocers', '88 North Street', -90, 1180, 'prompt'],
    ['Café Lumière', '6 College Road', -240, 1940, 'prompt'],
    ['Port Alder College Students’ Union Shop', '40 College Road', 130, 2610, 'large'],
    ['Hilltop Stores', '102 Ridge Avenue', 640, 3220, 'slow'],
    ['Pinewood Service Station', '250 Forest Highway', 1480, 3460, 'prompt'],
    ['Orchard Farm Shop', '2 Orchard Lane', 2290, 2980, 'prompt'],
    ['O’Malley’s Convenience', '55 Chapel Street', 1870, 2310, 'slow'],
    ['Parkview Hotel', '8 Park Crescent', 1180, 2050, 'large'],
    ['Bandstand Ice Cream', 'Alder Park', 820, 1560, 'cash'],
    ['Al-Noor Supermarket', '73 Cedar Road', 1560, 1340, 'prompt'],
    ['Greenway Wholefoods', '16 Greenway', 2240, 1510, 'prompt'],
    ['Infirmary Tea Bar', '1 Hospital Drive', 1720, 720, 'prompt'],
    ['Clocktower Sweets', '4 High Street', 690, 610, 'cash'],
  ],
  [
    ['Riverside Deli', '22 Bridge Street', 380, -310, 'prompt'],
    ['Panadería La Espiga', '37 Union Street', 1040, -160, 'prompt'],
    ['Eastfield Co-op', '90 Eastfield Road', 1890, -90, 'large'],
    ['Foundry Snack Bar', '12 Foundry Estate', 2680, -470, 'cash'],
    ['Junction Truck Stop', '400 Valley Highway', 3240, -1150, 'slow'],
    ['Meadow Lane Dairy', '18 Meadow Lane', 2570, -1780, 'prompt'],
    ['Kowalski Delikatesy', '61 Tanner Street', 1790, -1320, 'prompt'],
    ['Southside Sports Club', '5 Recreation Way', 1430, -2240, 'delinquent'],
    ['Willow Garden Centre', '140 Nursery Road', 760, -2930, 'prompt'],
    ['Lock Keeper’s Café', '1 Canal Side', -120, -2510, 'prompt'],
    ['Weir Street Off-Licence', '29 Weir Street', -840, -1960, 'slow'],
    ['Sunrise Mart', '77 South Street', -260, -1430, 'prompt'],
    ['Schoolhouse Tuck Shop', '10 School Lane', 570, -1590, 'cash'],
    ['Old Mill Guesthouse', '3 Millrace Court', 240, -880, 'prompt'],
  ],
];

export const DEMO_SHOPS = ROWS_BY_VAN.flatMap((rows, vanIndex) => rows.map((row) => [vanIndex + 1, ...row])).map(
  ([vanNumber, name, address, metersEast, metersNorth, accountType], index) => {
    const serial = String(101 + index).padStart(4, '0');
    return {
      id: getDemoId('customer', serial),
      code: `C-${serial}`,
      name,
      address,
      // 555-0100 to 555-0199 are reserved for fiction.
      phone: `(541) 555-${serial}`,
      ...getTownPosition(metersEast, metersNorth),
      ...ACCOUNT_TYPES[accountType],
      vanNumber,
    };
  },
);
