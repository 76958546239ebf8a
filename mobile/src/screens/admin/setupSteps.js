/** Returns the steps from an empty company to its first sale, as `{ title, hint, isDone, screen }`. */
export function listSetupSteps(company, records) {
  const hasAny = (collection, isMatch = () => true) => records.list(collection).some(isMatch);
  const sellers = records
    .list('users')
    .filter(({ active, warehouseIds, journalIds }) => active && warehouseIds.length > 0 && journalIds.length > 0);
  const sellerWarehouseIds = sellers.flatMap(({ warehouseIds }) => warehouseIds);

  return [
    {
      title: 'Enter your address and tax',
      hint: 'They go on every invoice',
      isDone: company.address !== '',
      screen: 'Settings',
    },
    {
      title: 'Add a van',
      hint: 'It holds the stock that a rep sells',
      isDone: hasAny('warehouses'),
      screen: 'WarehouseEditor',
    },
    {
      title: 'Add a journal',
      hint: 'The cash box or bank that payments go into',
      isDone: hasAny('journals'),
      screen: 'JournalEditor',
    },
    {
      title: 'Give a rep the van and journal',
      hint: 'Or assign them to yourself',
      isDone: sellers.length > 0,
      screen: 'Users',
    },
    { title: 'Add a product', hint: 'With its unit and price', isDone: hasAny('products'), screen: 'ProductEditor' },
    {
      title: 'Put stock in the van',
      hint: 'Receive the goods it leaves with',
      isDone: hasAny('stockLevels', ({ warehouseId, qty }) => qty > 0 && sellerWarehouseIds.includes(warehouseId)),
      screen: 'Stock',
    },
    {
      title: 'Add a customer',
      hint: 'The first shop on the round',
      isDone: hasAny('customers'),
      screen: 'CustomerEditor',
    },
    {
      title: 'Make the first sale',
      hint: 'The rep signs in and taps Sell',
      isDone: company.hasInvoices,
      screen: 'OrderEditor',
    },
  ];
}
