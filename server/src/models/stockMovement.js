import { DataTypes } from 'sequelize';

export const model = {
  name: 'StockMovement',
  collection: 'stockMovements',
  attributes: {
    warehouseId: DataTypes.UUID,
    kind: DataTypes.TEXT,
    documentId: DataTypes.UUID,
    number: DataTypes.TEXT,
    userId: DataTypes.UUID,
    occurredAt: DataTypes.DATE,
    date: DataTypes.DATEONLY,
    lines: DataTypes.JSON,
  },
};
