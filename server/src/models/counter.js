import { DataTypes } from 'sequelize';

export const model = {
  name: 'Counter',
  collection: 'counters',
  attributes: {
    id: DataTypes.TEXT,
    value: DataTypes.BIGINT,
  },
};
