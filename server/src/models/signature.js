import { DataTypes } from 'sequelize';

export const model = {
  name: 'Signature',
  attributes: {
    companyId: { type: DataTypes.UUID, primaryKey: true },
    id: { type: DataTypes.UUID, primaryKey: true },
    userId: DataTypes.UUID,
    image: DataTypes.BLOB,
    createdAt: DataTypes.DATE,
  },
};
