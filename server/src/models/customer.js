import { DataTypes } from 'sequelize';

export const model = {
  name: 'Customer',
  collection: 'customers',
  attributes: {
    code: DataTypes.TEXT,
    codeKey: DataTypes.TEXT,
    name: DataTypes.TEXT,
    phone: DataTypes.TEXT,
    address: DataTypes.TEXT,
    lat: DataTypes.DOUBLE,
    lng: DataTypes.DOUBLE,
    creditLimit: DataTypes.DECIMAL,
    termsDays: DataTypes.INTEGER,
    balance: DataTypes.DECIMAL,
    credit: DataTypes.DECIMAL,
    uninvoicedTotal: DataTypes.DECIMAL,
    creditLimitChangedAt: DataTypes.DATE,
    pinChangedAt: DataTypes.DATE,
    debtIncreases: DataTypes.JSON,
    createdAt: DataTypes.DATE,
  },
  sync: { isEssential: true, serverOnlyFields: ['creditLimitChangedAt', 'pinChangedAt', 'debtIncreases'] },
};
