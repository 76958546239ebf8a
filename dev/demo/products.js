import { getDemoId } from './ids.js';

// Each row is [name, unit, price].
const CATEGORIES = [
  {
    name: 'Drinks',
    skuPrefix: 'DRK',
    taxable: true,
    rows: [
      ['Still water 24 × 500 ml', 'case', 7.2],
      ['Sparkling water 24 × 500 ml', 'case', 8.4],
      ['Still water 6 × 1.5 L', 'pack', 4.35],
      ['Orange juice 12 × 1 L', 'case', 18.5],
      ['Apple juice 12 × 1 L', 'case', 16.9],
      ['Cola 24 × 330 ml', 'case', 13.2],
      ['Diet cola 24 × 330 ml', 'case', 13.2],
      ['Lemon soda 24 × 330 ml', 'case', 10.8],
      ['Ginger beer 12 × 330 ml', 'case', 11.75],
      ['Peach iced tea 12 × 500 ml', 'case', 12.6],
      ['Energy drink 24 × 250 ml', 'case', 24.9],
      ['Coconut water 12 × 330 ml', 'case', 17.4],
      ['Cold brew coffee 12 × 250 ml', 'case', 21.6],
      ['Tonic water 24 × 200 ml', 'case', 14.3],
    ],
  },
  {
    name: 'Snacks',
    skuPrefix: 'SNK',
    taxable: true,
    rows: [
      ['Sea salt crisps 32 pk', 'box', 11],
      ['Cheddar and onion crisps 32 pk', 'box', 11],
      ['Tortilla chips 12 × 200 g', 'box', 14.4],
      ['Salted peanuts 24 × 50 g', 'box', 9.85],
      ['Trail mix 18 × 60 g', 'box', 15.3],
      ['Oat biscuits 20 pk', 'box', 9.4],
      ['Butter shortbread 12 pk', 'box', 16.2],
      ['Milk chocolate 36 × 45 g', 'box', 22.3],
      ['Dark chocolate 24 × 90 g', 'box', 31.2],
      ['Fruit gums 30 × 40 g', 'box', 12.75],
      ['Granola bars 24 pk', 'box', 13.9],
      ['Sweet popcorn 18 × 80 g', 'box', 10.45],
    ],
  },
  {
    name: 'Coffee and tea',
    skuPrefix: 'HOT',
    taxable: false,
    rows: [
      ['Espresso beans', 'kg', 14.75],
      ['House blend ground coffee', 'kg', 12.4],
      ['Decaf beans', 'kg', 16.1],
      ['Instant coffee 6 × 200 g', 'case', 26.7],
      ['Breakfast tea 6 × 80 bags', 'box', 13.5],
      ['Green tea 6 × 40 bags', 'box', 12.3],
      ['Peppermint tea 6 × 20 bags', 'box', 8.9],
      ['Drinking chocolate 2 kg', 'tub', 15.6],
    ],
  },
  {
    name: 'Pantry',
    skuPrefix: 'PAN',
    taxable: false,
    rows: [
      ['Long-life milk 12 × 1 L', 'case', 13.8],
      ['Barista oat milk 6 × 1 L', 'case', 11.4],
      ['Basmati rice 10 × 1 kg', 'case', 21.5],
      ['Spaghetti 20 × 500 g', 'case', 17],
      ['Plain flour 10 × 1 kg', 'case', 9.6],
      ['Cane sugar 10 × 1 kg', 'case', 12.2],
      ['Extra virgin olive oil 6 × 750 ml', 'case', 44.7],
      ['Sunflower oil 12 × 1 L', 'case', 27.6],
      ['Chopped tomatoes 24 × 400 g', 'case', 16.8],
      ['Chickpeas 24 × 400 g', 'case', 15.1],
      ['Tuna in spring water 24 × 145 g', 'case', 28.3],
      ['Wildflower honey 6 × 340 g', 'case', 23.4],
      ['Strawberry jam 6 × 370 g', 'case', 11.95],
      ['Rolled oats 10 × 750 g', 'case', 14.5],
      ['Tomato ketchup 12 × 460 g', 'case', 19.2],
      ['Peanut butter 6 × 340 g', 'case', 13.65],
    ],
  },
  {
    name: 'Household',
    skuPrefix: 'HSE',
    taxable: true,
    rows: [
      ['Kitchen towels 12 rolls', 'pack', 10.9],
      ['Toilet tissue 36 rolls', 'pack', 17.8],
      ['Dish soap 12 × 500 ml', 'case', 14.2],
      ['Laundry powder 4 × 2 kg', 'case', 25.6],
      ['Hand soap 12 × 250 ml', 'case', 13.1],
      ['Bin liners 10 × 20', 'box', 12.5],
      ['Paper cups 12 oz × 500', 'box', 29.5],
      ['Paper napkins × 1,000', 'box', 8.75],
      ['AA batteries 12 × 4', 'box', 26.4],
      ['Barbecue charcoal 5 kg', 'bag', 6.95],
    ],
  },
];

export const DEMO_PRODUCTS = CATEGORIES.flatMap(({ name: category, skuPrefix, taxable, rows }) =>
  rows.map(([name, uom, price], index) => {
    const sku = `${skuPrefix}-${101 + index}`;
    return { id: getDemoId('product', sku), sku, name, uom, price, taxable, category };
  }),
);

export const DEMO_LISTED_GROUPS = CATEGORIES.map(({ name }, sortOrder) => ({
  id: getDemoId('listedGroup', name),
  name,
  sortOrder,
  productIds: DEMO_PRODUCTS.filter(({ category }) => category === name).map(({ id }) => id),
}));

/** Never loaded onto a van, so that the product list shows one that is out of stock. */
export const DEPOT_ONLY_SKU = 'HSE-110';
