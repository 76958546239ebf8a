import { DataTypes } from 'sequelize';

export const model = {
  name: 'User',
  collection: 'users',
  attributes: {
    companyId: DataTypes.UUID,
    displayName: DataTypes.TEXT,
    email: DataTypes.TEXT,
    role: DataTypes.TEXT,
    csr: DataTypes.BOOLEAN,
    journalIds: DataTypes.JSON,
    warehouseIds: DataTypes.JSON,
    active: DataTypes.BOOLEAN,
    signatureUrl: DataTypes.TEXT,
  },
  sync: { isEssential: true, managerOnlyFields: ['email'] },
};
