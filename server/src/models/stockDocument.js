import { DataTypes } from 'sequelize';

export const model = {
  name: 'StockDocument',
  collection: 'stockDocuments',
  attributes: {
    number: DataTypes.TEXT,
    tmpNumber: DataTypes.TEXT,
    kind: DataTypes.TEXT,
    warehouseId: DataTypes.UUID,
    toWarehouseId: DataTypes.UUID,
    userId: DataTypes.UUID,
    note: DataTypes.TEXT,
    flags: DataTypes.JSON,
    lines: DataTypes.JSON,
    date: DataTypes.DATEONLY,
    createdAt: DataTypes.DATE,
    operationId: DataTypes.UUID,
  },
  sync: { ownerFields: ['warehouseId', 'toWarehouseId'], workingSet: ({ isRecent }) => isRecent() },
};
