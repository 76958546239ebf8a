import { DataTypes } from 'sequelize';

export const model = {
  name: 'OtpRequest',
  collection: 'otpRequests',
  attributes: {
    requesterId: DataTypes.UUID,
    action: DataTypes.TEXT,
    targetId: DataTypes.UUID,
    customerId: DataTypes.UUID,
    amount: DataTypes.DECIMAL,
    note: DataTypes.TEXT,
    state: DataTypes.TEXT,
    decidedBy: DataTypes.UUID,
    expiresAt: DataTypes.DATE,
    attemptsLeft: DataTypes.INTEGER,
    spentByOperationId: DataTypes.UUID,
    codeHash: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  },
  sync: {
    serverOnlyFields: ['codeHash'],
    ownerFields: ['requesterId'],
    workingSet: ({ isRecent }) => `state = 'pending' OR ${isRecent()}`,
  },
};
