import { DataTypes } from 'sequelize';

export const model = {
  name: 'PaymentReversal',
  collection: 'paymentReversals',
  attributes: {
    number: DataTypes.TEXT,
    tmpNumber: DataTypes.TEXT,
    paymentId: DataTypes.UUID,
    paymentNumber: DataTypes.TEXT,
    customerId: DataTypes.UUID,
    journalId: DataTypes.UUID,
    userId: DataTypes.UUID,
    amount: DataTypes.DECIMAL,
    reason: DataTypes.TEXT,
    date: DataTypes.DATEONLY,
    createdAt: DataTypes.DATE,
    operationId: DataTypes.UUID,
  },
  sync: { workingSet: ({ isRecent }) => isRecent(), related: { payments: 'id = $paymentId' } },
};
