import { DataTypes } from 'sequelize';

export const model = {
  name: 'Payment',
  collection: 'payments',
  attributes: {
    number: DataTypes.TEXT,
    tmpNumber: DataTypes.TEXT,
    customerId: DataTypes.UUID,
    journalId: DataTypes.UUID,
    repId: DataTypes.UUID,
    amount: DataTypes.DECIMAL,
    reference: DataTypes.TEXT,
    allocations: DataTypes.JSON,
    pendingAllocations: DataTypes.JSON,
    unallocated: DataTypes.DECIMAL,
    state: DataTypes.TEXT,
    reversalId: DataTypes.UUID,
    position: DataTypes.JSON,
    flags: DataTypes.JSON,
    date: DataTypes.DATEONLY,
    createdAt: DataTypes.DATE,
    operationId: DataTypes.UUID,
  },
  sync: {
    workingSet: ({ isRecent }) => `unallocated > 0 OR ${isRecent('rep_id')}`,
    related: {
      invoices: `id IN (
        SELECT (json_array_elements(allocations) ->> 'invoiceId')::uuid FROM payments
        WHERE company_id = $companyId AND id = $id)`,
      paymentReversals: 'id = $reversalId',
    },
  },
};
