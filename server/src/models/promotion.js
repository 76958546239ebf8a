import { DataTypes } from 'sequelize';

export const model = {
  name: 'Promotion',
  collection: 'promotions',
  attributes: {
    name: DataTypes.TEXT,
    productId: DataTypes.UUID,
    buyQty: DataTypes.DECIMAL,
    freeProductId: DataTypes.UUID,
    freeQty: DataTypes.DECIMAL,
    startDate: DataTypes.DATEONLY,
    endDate: DataTypes.DATEONLY,
    active: DataTypes.BOOLEAN,
  },
  sync: { isEssential: true },
};
