import { DataTypes } from 'sequelize';

export const model = {
  name: 'Company',
  collection: 'companies',
  attributes: {
    name: DataTypes.TEXT,
    address: DataTypes.TEXT,
    phone: DataTypes.TEXT,
    taxId: DataTypes.TEXT,
    currency: DataTypes.TEXT,
    timeZone: DataTypes.TEXT,
    taxRate: DataTypes.DECIMAL,
    taxRateHistory: DataTypes.JSON,
    allowNegativeStock: DataTypes.BOOLEAN,
    geofenceEnabled: DataTypes.BOOLEAN,
    geofenceRadiusM: DataTypes.DOUBLE,
    geofenceChangedAt: DataTypes.DATE,
    otpActions: DataTypes.JSON,
    returnThreshold: DataTypes.DECIMAL,
    newCustomerCreditLimit: DataTypes.DECIMAL,
    invoicePrefix: DataTypes.TEXT,
    firstInvoiceNumber: DataTypes.INTEGER,
    featureRoles: DataTypes.JSON,
    hasDocuments: DataTypes.BOOLEAN,
    hasInvoices: DataTypes.BOOLEAN,
  },
  sync: { isEssential: true, serverOnlyFields: ['taxRateHistory', 'geofenceChangedAt'] },
};
