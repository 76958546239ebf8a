import { DEVICE_ROUTE_DAYS } from '@roadtill/core';
import { DataTypes } from 'sequelize';

export const model = {
  name: 'Visit',
  collection: 'visits',
  attributes: {
    routeId: DataTypes.UUID,
    repId: DataTypes.UUID,
    customerId: DataTypes.UUID,
    state: DataTypes.TEXT,
    isUnplanned: DataTypes.BOOLEAN,
    position: DataTypes.JSON,
    distanceM: DataTypes.INTEGER,
    outcome: DataTypes.TEXT,
    note: DataTypes.TEXT,
    salesTotal: DataTypes.DECIMAL,
    collectedTotal: DataTypes.DECIMAL,
    documentIds: DataTypes.JSON,
    date: DataTypes.DATEONLY,
    createdAt: DataTypes.DATE,
    checkOutAt: DataTypes.DATE,
  },
  sync: {
    isEssential: true,
    ownerFields: ['repId'],
    workingSet: () => `date >= $today::date - ${DEVICE_ROUTE_DAYS}`,
  },
};
