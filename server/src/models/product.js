import { DataTypes } from 'sequelize';

export const model = {
  name: 'Product',
  collection: 'products',
  attributes: {
    sku: DataTypes.TEXT,
    skuKey: DataTypes.TEXT,
    name: DataTypes.TEXT,
    uom: DataTypes.TEXT,
    price: DataTypes.DECIMAL,
    taxable: DataTypes.BOOLEAN,
    active: DataTypes.BOOLEAN,
    priceHistory: DataTypes.JSON,
  },
  sync: { isEssential: true, serverOnlyFields: ['priceHistory'] },
};
