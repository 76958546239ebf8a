import { DataTypes } from 'sequelize';

const IS_ALLOCATED_SQL = "allocations::jsonb @> jsonb_build_array(jsonb_build_object('invoiceId', $id::uuid))";

export const model = {
  name: 'Invoice',
  collection: 'invoices',
  attributes: {
    number: DataTypes.TEXT,
    tmpNumber: DataTypes.TEXT,
    orderId: DataTypes.UUID,
    customerId: DataTypes.UUID,
    repId: DataTypes.UUID,
    subtotal: DataTypes.DECIMAL,
    tax: DataTypes.DECIMAL,
    total: DataTypes.DECIMAL,
    residual: DataTypes.DECIMAL,
    state: DataTypes.TEXT,
    returnedQuantities: DataTypes.JSON,
    isFullyReturned: DataTypes.BOOLEAN,
    isOpening: DataTypes.BOOLEAN,
    dueDate: DataTypes.DATEONLY,
    date: DataTypes.DATEONLY,
    createdAt: DataTypes.DATE,
    operationId: DataTypes.UUID,
  },
  sync: {
    workingSet: ({ isRecent }) => `residual > 0 OR ${isRecent('rep_id')}
      OR id IN (SELECT invoice_id FROM orders WHERE company_id = $companyId AND ${isRecent('rep_id')})`,
    related: {
      orders: 'id = $orderId',
      creditNotes: `customer_id = $customerId AND (invoice_id = $id OR ${IS_ALLOCATED_SQL})`,
      payments: `customer_id = $customerId AND ${IS_ALLOCATED_SQL}`,
    },
  },
};
