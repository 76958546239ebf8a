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
    workingSet: ({ isRecent }) => `state IN ('draft', 'confirmed') OR ${isRecent('rep_id')}
      OR id IN (SELECT order_id FROM invoices WHERE company_id = $companyId AND ${isRecent('rep_id')})`,
    related: { invoices: 'id = $invoiceId' },
  },
};
