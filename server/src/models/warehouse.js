import { DataTypes } from 'sequelize';

export const model = {
  name: 'Warehouse',
  collection: 'warehouses',
  attributes: {
    name: DataTypes.TEXT,
    type: DataTypes.TEXT,
    ownerUserId: DataTypes.UUID,
  },
  sync: { isEssential: true },
};
