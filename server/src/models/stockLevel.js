import { DataTypes } from 'sequelize';

export const model = {
  name: 'StockLevel',
  collection: 'stockLevels',
  attributes: {
    id: DataTypes.TEXT,
    warehouseId: DataTypes.UUID,
    productId: DataTypes.UUID,
    qty: DataTypes.DECIMAL,
    unsellableQty: DataTypes.DECIMAL,
    countedAt: DataTypes.DATE,
  },
  sync: { isEssential: true, ownerFields: ['warehouseId'] },
};
