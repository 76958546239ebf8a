import { DataTypes } from 'sequelize';

export const model = {
  name: 'Operation',
  collection: 'operations',
  attributes: {
    userId: DataTypes.UUID,
    deviceId: DataTypes.TEXT,
    type: DataTypes.TEXT,
    payload: DataTypes.JSON,
    result: DataTypes.JSON,
    createdAt: DataTypes.DATE,
    seenAt: DataTypes.DATE,
  },
};
