import { DataTypes } from 'sequelize';

export const model = {
  name: 'PasswordCode',
  attributes: {
    companyId: { type: DataTypes.UUID, primaryKey: true },
    userId: { type: DataTypes.UUID, primaryKey: true },
    codeHash: { type: DataTypes.TEXT, primaryKey: true },
    expiresAt: DataTypes.DATE,
  },
};
