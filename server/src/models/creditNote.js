import { DataTypes } from 'sequelize';

export const model = {
  name: 'CreditNote',
  collection: 'creditNotes',
  attributes: {
    number: DataTypes.TEXT,
    tmpNumber: DataTypes.TEXT,
    invoiceId: DataTypes.UUID,
    invoiceNumber: DataTypes.TEXT,
    customerId: DataTypes.UUID,
    repId: DataTypes.UUID,
    warehouseId: DataTypes.UUID,
    reason: DataTypes.TEXT,
    taxRate: DataTypes.DECIMAL,
    subtotal: DataTypes.DECIMAL,
    tax: DataTypes.DECIMAL,
    total: DataTypes.DECIMAL,
    allocations: DataTypes.JSON,
    unallocated: DataTypes.DECIMAL,
    approvedBy: DataTypes.UUID,
    signatureUrl: DataTypes.TEXT,
    position: DataTypes.JSON,
    flags: DataTypes.JSON,
    isOpening: DataTypes.BOOLEAN,
    lines: DataTypes.JSON,
    date: DataTypes.DATEONLY,
    createdAt: DataTypes.DATE,
    operationId: DataTypes.UUID,
  },
  sync: {
    workingSet: ({ isRecent }) => `unallocated > 0 OR ${isRecent('rep_id')}`,
    related: {
      invoices: `id IN (
        SELECT $invoiceId::uuid
        UNION SELECT (json_array_elements(allocations) ->> 'invoiceId')::uuid FROM credit_notes
        WHERE company_id = $companyId AND id = $id)`,
      orders: 'customer_id = $customerId AND invoice_id = $invoiceId',
    },
  },
};
