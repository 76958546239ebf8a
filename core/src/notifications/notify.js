import { MANAGER_ROLES } from '../company/permissions.js';
import { ACTIVE_USERS_BY_ROLE } from '../company/users.js';

/**
 * Adds a notification for `userId`, unless that user is the actor. Does nothing on a device.
 * `targetCollection` and `targetId` name the record that the notification opens.
 */
export function notifyUser(context, userId, { kind, title, body, targetCollection, targetId }) {
  if (!context.isServer || userId === context.actor.id) return;
  context.save('notifications', {
    id: context.createId(),
    userId,
    kind,
    title,
    body,
    targetCollection,
    targetId,
    createdAt: context.timestamp,
    readAt: null,
  });
}

export function notifyManagers(context, notification) {
  for (const role of MANAGER_ROLES) {
    for (const manager of context.records.find(ACTIVE_USERS_BY_ROLE, role))
      notifyUser(context, manager.id, notification);
  }
}
