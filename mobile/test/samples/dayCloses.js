import { randomUUID } from 'node:crypto';

export function addSamples(company) {
  const { repId, warehouseId } = company;
  const count = {
    warehouseId,
    lines: [{ productId: company.addProduct({ name: 'Oat biscuits', stock: 20 }), qty: 19 }],
  };
  const issuedNumbers = [{ tmpNumber: 'TMP-7K3Q-001', collection: 'payments', id: randomUUID() }];
  company.submit(repId, 'dayClose.submit', { id: randomUUID(), countedCash: 40, count, issuedNumbers });
}
