import { DEVICE_ROUTE_DAYS } from '@roadtill/core';
import { DataTypes } from 'sequelize';

export const model = {
  name: 'Route',
  collection: 'routes',
  attributes: {
    repId: DataTypes.UUID,
    date: DataTypes.DATEONLY,
    stops: DataTypes.JSON,
    handedOver: DataTypes.JSON,
    publishedAt: DataTypes.DATE,
    publishedBy: DataTypes.UUID,
  },
  sync: {
    isEssential: true,
    ownerFields: ['repId'],
    workingSet: () => `date >= $today::date - ${DEVICE_ROUTE_DAYS}`,
    related: { visits: 'route_id = $id' },
  },
};
