import { DataTypes } from 'sequelize';

export const model = {
  name: 'ListedGroup',
  collection: 'listedGroups',
  attributes: {
    name: DataTypes.TEXT,
    productIds: DataTypes.JSON,
    sortOrder: DataTypes.INTEGER,
  },
  sync: { isEssential: true },
};
