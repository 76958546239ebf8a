import { listAmountPresets, planPayment } from './planPayment.js';

const openInvoices = [
  { id: 'oldest', residual: 100.1, dueDate: '2027-04-01' },
  { id: 'overdue', residual: 80.2, dueDate: '2027-03-01' },
  { id: 'newest', residual: 30, dueDate: '2027-03-10' },
];

const summarizePlan = ({ allocations, remainder }) => ({
  ...Object.fromEntries(allocations.map(({ invoiceId, amount }) => [invoiceId, amount])),
  remainder,
});

test('a payment settles the oldest invoice first', () => {
  const plan = planPayment({ amount: 130.3, openInvoices });
  expect(summarizePlan(plan)).toEqual({ oldest: 100.1, overdue: 30.2, remainder: 0 });
});

test('the overdue preset settles the overdue invoice although an older one is open', () => {
  const [preset] = listAmountPresets({ customer: { balance: 210.3 }, openInvoices, today: '2027-03-10' });
  expect(summarizePlan(planPayment({ ...preset, openInvoices }))).toEqual({ overdue: 80.2, remainder: 0 });
});

test('a manual amount above a residual that has since fallen leaves the excess on account', () => {
  const plan = planPayment({ amount: 50, openInvoices, manualAmounts: { newest: 45, settled: 5 } });
  expect(summarizePlan(plan)).toEqual({ newest: 30, remainder: 20 });
});
