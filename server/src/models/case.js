import { CLOSED_CASE_RETENTION_DAYS } from '@roadtill/core';
import { DataTypes } from 'sequelize';

export const model = {
  name: 'Case',
  collection: 'cases',
  attributes: {
    number: DataTypes.TEXT,
    tmpNumber: DataTypes.TEXT,
    customerId: DataTypes.UUID,
    orderId: DataTypes.UUID,
    invoiceId: DataTypes.UUID,
    openedBy: DataTypes.UUID,
    subject: DataTypes.TEXT,
    notes: DataTypes.TEXT,
    status: DataTypes.TEXT,
    thread: DataTypes.JSON,
    date: DataTypes.DATEONLY,
    createdAt: DataTypes.DATE,
    operationId: DataTypes.UUID,
  },
  sync: {
    // A closed case stays long enough for the rep to see its answer at the next visit.
    workingSet: () => `status <> 'closed' OR updated_at >= $today::date - ${CLOSED_CASE_RETENTION_DAYS}`,
    related: { orders: 'id = $orderId', invoices: 'id = $invoiceId' },
  },
};
