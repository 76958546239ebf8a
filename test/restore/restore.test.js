import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';
import { PASSWORD } from '../support/passwords.js';
import { Installation } from './Installation.js';

const installation = new Installation();

const sortByNumber = (documents) => documents.toSorted((left, right) => left.number.localeCompare(right.number));
const listTotals = (documents) => sortByNumber(documents).map(({ total }) => total);
const listOpenFailures = ({ reviewItems }) =>
  reviewItems.filter(({ kind, state }) => kind === 'failed' && state === 'open');

function buildNewUser({ id, journalId, warehouseId }) {
  const assignments = { journalIds: [journalId], warehouseIds: [warehouseId] };
  return { displayName: 'New rep', email: `new@${id}.example`, role: 'rep', password: PASSWORD, ...assignments };
}

async function postFailure(phone) {
  await phone.sync();
  const [{ id }] = listOpenFailures({ reviewItems: phone.app.view.list('reviewItems') });
  await phone.save('review.post', { id });
  await phone.sync();
}

async function importCustomer(phone) {
  const rows = [{ rowNumber: 2, values: { code: 'N', name: 'New Shop' } }];
  await phone.app.client.api.post('/imports/customers/apply', { rows });
  await phone.sync();
  return phone.app.view.list('customers').find(({ code }) => code === 'N').id;
}

// Each scenario has its own company, so that all share one backup and one restore.
const SCENARIOS = [
  {
    name: 'a sale, payment and return made since the backup come back once, with their numbers',
    userNames: ['rep'],
    beforeBackup: ({ rep, sellAndSync }) => sellAndSync(rep, 1),
    async afterBackup({ company, customerId, rep, sellAndSync }) {
      await rep.save('return.record', company.buildReturn(await sellAndSync(rep, 2), 1));
      await rep.takePayment({ customerId, amount: 5 });
      await rep.sync();
    },
    async afterRestore({ rep, customerId, readBooks }) {
      await rep.goOnline();
      const { invoices, reviewItems } = await readBooks();
      assert.deepEqual([listTotals(invoices), reviewItems, rep.state.queueItems], [[10, 20], [], []]);
      assert.equal(rep.app.view.get('customers', customerId).balance, 15);
    },
  },
  {
    name: 'a phone that syncs after another has made new commits resends, and its renumbered sale is flagged',
    userNames: ['rep', 'otherRep'],
    afterBackup: ({ otherRep, sellAndSync }) => sellAndSync(otherRep, 1),
    async afterRestore({ rep, otherRep, sellAndSync, readBooks }) {
      await rep.goOnline();
      await sellAndSync(rep, 2);
      await otherRep.goOnline();
      const { orders, reviewItems } = await readBooks();
      assert.deepEqual(
        sortByNumber(orders).map(({ total, flags }) => [total, flags]),
        [
          [20, []],
          [10, ['renumbered']],
        ],
      );
      assert.ok(reviewItems.some(({ message }) => /INV-000001 .* INV-000002/.test(message)));
    },
  },
  {
    name: 'a phone that only pulled drops the records that the server lost',
    userNames: ['rep'],
    async afterBackup({ company, rep }) {
      await company.addCustomer();
      await rep.sync();
    },
    async afterRestore({ rep }) {
      assert.equal(rep.app.view.list('customers').length, 2);
      await rep.goOnline();
      assert.equal(rep.app.view.list('customers').length, 1);
    },
  },
  {
    name: 'a session made since the backup ends, and its sales come back at the next sign-in',
    userNames: ['rep'],
    async afterBackup({ company, rep, sellAndSync }) {
      await rep.signIn(company.rep.user);
      await sellAndSync(rep, 1);
    },
    async afterRestore({ company, rep, readBooks }) {
      await rep.goOnline();
      await rep.app.client.reload();
      assert.equal(rep.state.session.status, 'signedOut');
      await rep.signIn(company.rep.user);
      assert.deepEqual(listTotals((await readBooks()).invoices), [10]);
    },
  },
  {
    name: 'the sales of a user added since the backup come back once the user is added again',
    userNames: ['admin'],
    async afterBackup(context) {
      const { user } = await context.admin.app.client.api.post('/users', buildNewUser(context.company));
      context.newRep = await installation.addPhone(user);
      await context.sellAndSync(context.newRep, 1);
    },
    async afterRestore({ company, admin, newRep, readBooks }) {
      await Promise.all([admin.goOnline(), newRep.goOnline()]);
      const { user } = await admin.app.client.api.post('/users', buildNewUser(company));
      await newRep.signIn(user);
      assert.deepEqual(listTotals((await readBooks()).invoices), [10]);
    },
  },
  {
    name: 'a sale to a customer that another phone added posts by itself once that phone has synced',
    userNames: ['rep', 'manager'],
    async afterBackup({ rep, manager, sellAndSync }) {
      const customerId = await manager.save('customer.save', { code: 'N', name: 'New Shop' });
      await manager.sync();
      await sellAndSync(rep, 1, { customerId });
    },
    async afterRestore({ rep, manager, readBooks }) {
      await rep.goOnline();
      assert.equal(rep.state.sync.failedCount, 1);
      await manager.goOnline();
      await rep.sync();
      const books = await readBooks();
      assert.deepEqual([listTotals(books.invoices), listOpenFailures(books), rep.state.queueItems], [[10], [], []]);
    },
  },
  {
    name: 'a sale to a customer imported since the backup posts by itself once the file is imported again',
    userNames: ['rep', 'manager'],
    async afterBackup({ rep, manager, sellAndSync }) {
      await sellAndSync(rep, 1, { customerId: await importCustomer(manager) });
    },
    async afterRestore({ rep, manager, readBooks }) {
      await Promise.all([rep.goOnline(), manager.goOnline()]);
      await importCustomer(manager);
      await rep.sync();
      assert.deepEqual(listTotals((await readBooks()).invoices), [10]);
    },
  },
  {
    name: 'a payment and a return against another phone’s invoice reach it once that phone has synced',
    userNames: ['rep', 'otherRep'],
    async afterBackup({ company, customerId, rep, otherRep, sellAndSync }) {
      const sale = await sellAndSync(otherRep, 5);
      await rep.sync();
      await rep.takePayment({ customerId, amount: 15, allocations: [{ invoiceId: sale.invoiceId, amount: 15 }] });
      await rep.save('return.record', company.buildReturn(sale, 1));
      await rep.sync();
    },
    async afterRestore({ rep, otherRep, readBooks }) {
      await rep.goOnline();
      await otherRep.goOnline();
      await rep.sync();
      assert.deepEqual([(await readBooks()).invoices[0].residual, rep.state.queueItems], [25, []]);
    },
  },
  {
    name: 'sales keep their prices when two lost price changes come back first',
    userNames: ['rep', 'manager'],
    async afterBackup({ productId, rep, manager, sellAndSync }) {
      for (const price of [11, 12]) {
        await sellAndSync(rep, 1);
        await manager.save('product.save', { id: productId, price });
        await manager.sync();
      }
    },
    async afterRestore({ rep, manager, readBooks }) {
      await manager.goOnline();
      await rep.goOnline();
      assert.deepEqual(listTotals((await readBooks()).invoices), [10, 11]);
    },
  },
  {
    name: 'a payment that a Manager had posted anyway returns to review, and is flagged if it is renumbered',
    userNames: ['rep', 'admin'],
    async afterBackup({ customerId, rep, admin }) {
      await rep.goOffline();
      await rep.takePayment({ customerId, amount: 5 });
      await admin.save('user.update', { id: rep.user.id, journalIds: [] });
      await admin.sync();
      await rep.goOnline();
      await postFailure(admin);
      await rep.sync();
    },
    async afterRestore({ customerId, rep, admin, readBooks }) {
      await admin.takePayment({ customerId, amount: 7 });
      await admin.goOnline();
      await rep.goOnline();
      await postFailure(admin);
      await rep.sync();
      const payments = sortByNumber((await readBooks()).payments);
      assert.deepEqual(
        payments.map(({ amount, flags }) => [amount, flags]),
        [
          [7, []],
          [5, ['renumbered']],
        ],
      );
      assert.deepEqual([admin.state.queueItems, rep.state.queueItems], [[], []]);
    },
  },
];

describe('after a pg_dump backup is restored', () => {
  let contexts;
  const runStep = (step) => Promise.all(SCENARIOS.map((scenario, index) => scenario[step]?.(contexts[index])));

  before(async () => {
    await installation.start();
    contexts = await Promise.all(SCENARIOS.map(({ userNames }) => installation.addCompany(userNames)));
    await runStep('beforeBackup');
    await installation.backUp();
    await runStep('afterBackup');
    await installation.restore();
  });
  after(() => installation.stop());

  SCENARIOS.forEach(({ name, afterRestore }, index) => it(name, () => afterRestore(contexts[index])));
});
