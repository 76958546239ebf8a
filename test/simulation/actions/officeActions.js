import { randomUUID } from 'node:crypto';

function buildStockDocument(context, maxQuantity, fields) {
  const products = context.random.pickMany(context.view.list('products'), 4);
  const lines = products.map(({ id }) => ({ productId: id, qty: context.pickQuantity(maxQuantity) }));
  return { id: randomUUID(), warehouseId: context.pickRecord('warehouses').id, lines, ...fields };
}

function buildOpeningDocument(context) {
  const id = randomUUID();
  return {
    id,
    customerId: context.pickRecord('customers').id,
    number: id,
    date: '2015-06-01',
    amount: context.pickAmount(90),
  };
}

function buildProductChange(context) {
  const terms = { price: context.pickDecimal(20, 4), taxable: context.random.nextBoolean(70) };
  if (context.random.nextBoolean(90))
    return { id: context.pickRecord('products').id, ...terms, active: context.random.nextBoolean(90) };
  const sku = `P-${context.view.list('products').length + 1}`;
  return { id: randomUUID(), sku, name: `Product ${sku}`, uom: 'case', ...terms };
}

function buildPromotion(context) {
  const productId = context.pickRecord('products').id;
  const dates = { startDate: '2015-01-01', endDate: '2199-01-01' };
  return {
    id: randomUUID(),
    name: 'Two and one',
    productId,
    buyQty: 2,
    freeProductId: productId,
    freeQty: 1,
    ...dates,
  };
}

function buildCustomerChange(context) {
  const change = context.pickOne([{ creditLimit: context.pickOne([null, 0, 300, 2000]) }, context.pickPosition()]);
  return { id: context.pickRecord('customers').id, ...change };
}

function pickReviewItemId(context, isCandidate) {
  return context.pickRecord('reviewItems', ({ state, kind }) => state === 'open' && isCandidate(kind)).id;
}

const pickFailureId = (context) => pickReviewItemId(context, (kind) => kind === 'failed');

function buildSettingsChange({ random }) {
  return random.pickOne([
    { taxRate: random.pickOne([0, 0.05, 0.0825, 0.2]) },
    { allowNegativeStock: random.nextBoolean(50) },
    { geofenceEnabled: random.nextBoolean(40) },
    { returnThreshold: random.pickOne([30, 500]) },
  ]);
}

function buildFeatureChange({ random, company }) {
  const disabledFeature = Object.keys(company.featureRoles).find((name) => !company.featureRoles[name].includes('rep'));
  if (disabledFeature) return { feature: disabledFeature, roles: ['admin', 'manager', 'rep'] };
  return { feature: random.pickOne(Object.keys(company.featureRoles)), roles: ['admin', 'manager'] };
}

function buildUserChange(context) {
  const pickIds = (collection) => context.random.pickMany(context.view.list(collection), 2).map(({ id }) => id);
  const change = context.pickOne([
    { warehouseIds: pickIds('warehouses') },
    { journalIds: pickIds('journals') },
    { role: context.pickOne(['rep', 'rep', 'rep', 'manager']) },
    { active: context.random.nextBoolean(70) },
  ]);
  return { id: context.pickRecord('users', ({ displayName }) => displayName.startsWith('Rep')).id, ...change };
}

const renameRecord = (context, collection) => ({ ...context.pickRecord(collection), name: randomUUID() });

const toAction = ([weight, type, buildPayload]) => ({
  weight,
  perform: (context) => context.commitOne(type, buildPayload(context)),
});

export const MANAGER_ACTIONS = [
  [12, 'stock.receive', (context) => buildStockDocument(context, 60)],
  [
    4,
    'stock.transfer',
    (context) => buildStockDocument(context, 8, { toWarehouseId: context.pickRecord('warehouses').id }),
  ],
  [3, 'stock.writeOff', (context) => buildStockDocument(context, 2, { reason: 'Damaged' })],
  [3, 'stock.count', (context) => buildStockDocument(context, 60)],
  [8, 'product.save', buildProductChange],
  [6, 'customer.save', buildCustomerChange],
  [2, 'promotion.save', buildPromotion],
  [
    3,
    'listedGroup.save',
    (context) => ({ id: randomUUID(), name: 'Fast', productIds: [context.pickRecord('products').id] }),
  ],
  [3, 'listedGroup.delete', (context) => ({ id: context.pickRecord('listedGroups').id })],
  [3, 'opening.invoice', buildOpeningDocument],
  [3, 'opening.credit', buildOpeningDocument],
  [
    6,
    'payment.reverse',
    (context) => ({ id: randomUUID(), paymentId: context.pickRecord('payments').id, reason: 'Bounced' }),
  ],
  [10, 'review.post', (context) => ({ id: pickFailureId(context) })],
  [6, 'review.dismiss', (context) => ({ id: pickFailureId(context), reason: 'Entered twice' })],
  [10, 'review.accept', (context) => ({ id: pickReviewItemId(context, (kind) => kind !== 'failed') })],
].map(toAction);

export const ADMIN_ACTIONS = [
  [8, 'company.update', buildSettingsChange],
  [6, 'feature.set', buildFeatureChange],
  [10, 'user.update', buildUserChange],
  [3, 'warehouse.save', (context) => renameRecord(context, 'warehouses')],
  [3, 'journal.save', (context) => renameRecord(context, 'journals')],
].map(toAction);
