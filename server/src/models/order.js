import { DataTypes } from 'sequelize';

export const model = {
  name: 'Order',
  collection: 'orders',
  attributes: {
    number: DataTypes.TEXT,
    tmpNumber: DataTypes.TEXT,
    customerId: DataTypes.UUID,
    repId: DataTypes.UUID,
    warehouseId: DataTypes.UUID,
    state: DataTypes.TEXT,
    cancelReason: DataTypes.TEXT,
    invoiceId: DataTypes.UUID,
    taxRate: DataTypes.DECIMAL,
    subtotal: DataTypes.DECIMAL,
    tax: DataTypes.DECIMAL,
    total: DataTypes.DECIMAL,
    signedAt: DataTypes.DATE,
    signedBy: DataTypes.UUID,
    signatureUrl: DataTypes.TEXT,
    position: DataTypes.JSON,
    flags: DataTypes.JSON,
    lines: DataTypes.JSON,
    removedLines: DataTypes.JSON,
    events: DataTypes.JSON,
    date: DataTypes.DATEONLY,
    createdAt: DataTypes.DATE,
  },
  sync: {
    serverOnlyFields: ['removedLines'],
    // A union lets each branch use its own index, so the cost does not grow with the company's history.
    workingSet: ({ isRecent }) => `id IN (
      SELECT id FROM orders WHERE company_id = $companyId AND state IN ('draft', 'confirmed')
      UNION SELECT id FROM orders WHERE company_id = $companyId AND ${isRecent('rep_id')}
      UNION SELECT order_id FROM invoices WHERE company_id = $companyId AND ${isRecent('rep_id')})`,
    related: { invoices: 'id = $invoiceId' },
  },
};
