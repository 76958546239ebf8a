import { DataTypes } from 'sequelize';

export const model = {
  name: 'Session',
  attributes: {
    companyId: { type: DataTypes.UUID, primaryKey: true },
    id: { type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4 },
    userId: DataTypes.UUID,
    deviceId: DataTypes.TEXT,
    deviceName: DataTypes.TEXT,
    refreshGeneration: { type: DataTypes.INTEGER, defaultValue: 0 },
    createdAt: DataTypes.DATE,
    expiresAt: DataTypes.DATE,
    lastSyncAt: DataTypes.DATE,
  },
};
