import { DataTypes } from 'sequelize';

export const model = {
  name: 'Journal',
  collection: 'journals',
  attributes: {
    name: DataTypes.TEXT,
    kind: DataTypes.TEXT,
  },
  sync: { isEssential: true },
};
