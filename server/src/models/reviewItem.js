import { DataTypes } from 'sequelize';

export const model = {
  name: 'ReviewItem',
  collection: 'reviewItems',
  attributes: {
    kind: DataTypes.TEXT,
    state: DataTypes.TEXT,
    userId: DataTypes.UUID,
    customerId: DataTypes.UUID,
    documentCollection: DataTypes.TEXT,
    documentId: DataTypes.UUID,
    number: DataTypes.TEXT,
    amount: DataTypes.DECIMAL,
    position: DataTypes.JSON,
    flags: DataTypes.JSON,
    message: DataTypes.TEXT,
    operations: DataTypes.JSON,
    operationIds: DataTypes.JSON,
    resolvedBy: DataTypes.UUID,
    resolvedAt: DataTypes.DATE,
    resolutionNote: DataTypes.TEXT,
    createdAt: DataTypes.DATE,
  },
  sync: {
    ownerFields: ['userId'],
    // A device clears a failed operation when it receives the resolved item, however old that is.
    workingSet: ({ isRecent }) => `state = 'open' OR (kind = 'failed' AND user_id = $userId) OR ${isRecent()}`,
  },
};
