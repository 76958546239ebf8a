import { addDaysToDate } from '@roadtill/core';
import { getTownPosition } from '@roadtill/dev/demo/town.js';
import { Company } from '../journeys/support/Company.js';
import { getToday, publishRoute } from '../journeys/support/routes.js';

const LONG_NOTE =
  'The goods-in supervisor refused the second pallet because the shrink wrap was torn and several cases were wet.';

async function addStaff(company) {
  await company.updateSettings({ name: 'Consolidated Northern Provinces Wholesale Distribution Ltd', taxRate: 0.175 });
  company.van = await company.addWarehouse({ name: 'Refrigerated long-wheelbase van, northern district' });
  company.depot = await company.addWarehouse({ name: 'Central bonded warehouse and cold store', type: 'main' });
  company.cashJournal = await company.addJournal({ name: 'Northern district refrigerated van cash box' });
  company.bankJournal = await company.addJournal({ name: 'First Agricultural Cooperative Bank account', kind: 'bank' });
  company.manager = await company.addUser({ displayName: 'Wilhelmina Featherstonehaugh-Okonkwo', role: 'manager' });
  company.rep = await company.addUser({ displayName: 'Venkatanarasimha Rajuvaripeta Subramaniam' });
  company.newRep = await company.addUser({ displayName: 'María de los Ángeles Fernández', hasSignature: false });
}

async function addCatalogue(company) {
  const product = await company.addProduct({
    name: 'Organic cold-pressed extra virgin olive oil, catering drum 4 × 25 L',
    sku: 'OIL-EXTRA-VIRGIN-ORGANIC-4X25',
    uom: 'half-pallet',
    price: 12_345.67,
    stock: 250_000,
  });
  await company.addRecord('stockDocuments', 'stock.receive', {
    warehouseId: company.depot.id,
    lines: [{ productId: product.id, qty: 987_654 }],
  });
  await company.addRecord('listedGroups', 'listedGroup.save', {
    name: 'Hotel, restaurant and catering essentials',
    productIds: [product.id],
  });
  await company.addRecord('promotions', 'promotion.save', {
    name: 'End-of-season loyalty offer for catering customers',
    productId: product.id,
    buyQty: 10_000,
    freeProductId: product.id,
    freeQty: 1250,
    startDate: getToday(),
    endDate: addDaysToDate(getToday(), 400),
  });
  return product;
}

async function addTrade(company, customer, product) {
  const { rep, manager, van } = company;
  const lines = [
    { product, qty: 6789 },
    { product, qty: 7500, foc: true },
  ];
  const heldOrder = await company.addOrder({ customer, lines: lines.slice(0, 1) });
  const repApi = await company.getApi(rep);
  await repApi.post('/otp/request', { action: 'orderCancel', targetId: heldOrder.id, note: LONG_NOTE });
  const { order, invoice } = await company.addSale({ customer, lines });
  await company.addPayment({
    customer,
    amount: 45_678_901.23,
    reference: 'Cheque 000123456789, post-dated, second of three',
  });
  await company.updateSettings({ otpActions: ['orderCancel'] });
  await company.addRecord('creditNotes', 'return.record', {
    user: rep,
    invoiceId: invoice.id,
    warehouseId: van.id,
    reason: LONG_NOTE,
    lines: [{ orderLineId: order.lines[0].id, qty: 1234 }],
  });
  const { id: caseId } = await company.addRecord('cases', 'case.open', {
    user: rep,
    customerId: customer.id,
    subject: 'Second pallet of the quarterly delivery arrived wet and damaged',
    notes: LONG_NOTE,
  });
  await company.submit(manager, 'case.update', { id: caseId, status: 'in_progress', note: LONG_NOTE });
  await company.addRecord('dayCloses', 'dayClose.submit', { user: rep, countedCash: 34_567_890.12, note: LONG_NOTE });
}

/** Creates a company in which every name is long and every amount runs to tens of millions. */
export async function createLongCompany(server) {
  const company = await Company.createEmpty(server);
  await addStaff(company);
  const customer = await company.addCustomer({
    name: 'Llanfairpwllgwyngyll International Conference Centre and Grand Hotel',
    code: 'HOTEL-NORTH-0001234',
    address: 'Goods entrance 14B, Old Harbourmaster’s Industrial Estate, Upper Northwestern Bypass',
    phone: '+44 1632 960 123',
    creditLimit: 999_999_999,
    termsDays: 120,
    ...getTownPosition(0, 0),
  });
  await publishRoute(company, [customer]);
  await addTrade(company, customer, await addCatalogue(company));
  return company;
}
