import { DataTypes } from 'sequelize';

export const model = {
  name: 'Credential',
  attributes: {
    companyId: { type: DataTypes.UUID, primaryKey: true },
    userId: { type: DataTypes.UUID, primaryKey: true },
    passwordHash: DataTypes.TEXT,
  },
};
