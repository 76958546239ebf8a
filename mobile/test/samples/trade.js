import { randomUUID } from 'node:crypto';
import { TEST_POSITION } from '../testServices.js';

export function addSamples(company) {
  const { managerId, repId, customerId } = company;
  const submitNew = (actorId, type, fields) => company.submit(actorId, type, { id: randomUUID(), ...fields });

  const contact = { phone: '555 0101', address: '31 Elm Street', ...TEST_POSITION };
  company.submit(managerId, 'customer.save', { id: customerId, creditLimit: 5000, ...contact });
  const productId = company.addProduct();
  submitNew(managerId, 'listedGroup.save', { name: 'Drinks', productIds: [productId] });
  const period = { startDate: '2027-01-01', endDate: '2027-12-31' };
  submitNew(managerId, 'promotion.save', {
    name: 'Buy 10',
    productId,
    buyQty: 10,
    freeProductId: productId,
    freeQty: 1,
    ...period,
  });

  const paidLine = company.buildLine(productId, 5);
  const invoiceId = company.sell(company.buildOrder([paidLine, company.buildLine(productId, 6, { foc: true })]));
  company.submit(repId, 'order.draft', company.buildOrderWithTotal(20));
  company.submit(repId, 'order.confirm', company.buildOrderWithTotal(30));
  company.submit(repId, 'payment.record', company.buildPayment(15));
  company.submit(repId, 'return.record', company.buildReturn(invoiceId, [{ orderLineId: paidLine.id, qty: 1 }]));

  const bouncedPayment = company.buildPayment(5);
  company.submit(repId, 'payment.record', bouncedPayment);
  submitNew(managerId, 'payment.reverse', { paymentId: bouncedPayment.id, reason: 'Bounced cheque' });
}
