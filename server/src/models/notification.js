import { DataTypes } from 'sequelize';

export const model = {
  name: 'Notification',
  collection: 'notifications',
  attributes: {
    userId: DataTypes.UUID,
    kind: DataTypes.TEXT,
    title: DataTypes.TEXT,
    body: DataTypes.TEXT,
    targetCollection: DataTypes.TEXT,
    targetId: DataTypes.UUID,
    createdAt: DataTypes.DATE,
    readAt: DataTypes.DATE,
  },
  sync: { ownerFields: ['userId'], isPrivate: true, workingSet: ({ isRecent }) => `read_at IS NULL OR ${isRecent()}` },
};
