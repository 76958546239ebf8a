import { z } from 'zod';
import { createSetSchema, idSchema } from '../common/schemas.js';
import { ROLES } from '../company/permissions.js';

export const readNotificationsOperation = {
  type: 'notification.read',
  label: 'Notifications read',
  schema: z.object({ ids: createSetSchema(idSchema, { noun: 'notification', min: 1 }) }),
  roles: ROLES,
  prefetch({ ids }, records) {
    for (const id of ids) records.get('notifications', id);
  },
  apply({ ids }, context) {
    for (const id of ids) {
      const notification = context.records.get('notifications', id);
      if (notification?.userId === context.actor.id && !notification.readAt) {
        context.save('notifications', { ...notification, readAt: context.occurredAt });
      }
    }
  },
};
