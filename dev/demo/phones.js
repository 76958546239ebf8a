import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { getDemoId } from './ids.js';

const PHONE_MODELS_BY_USER = { rep: 'Pixel 8a', rep2: 'iPhone 13', rep3: 'Galaxy A35' };
const SESSION_AGE_DAYS = 30;

/** Gives each driver a signed-in phone that has just synced, as the Managers' and Admins' device lists expect. */
export async function addSyncedPhones({ database, clock }, users) {
  const now = clock.now();
  for (const [userKey, deviceName] of Object.entries(PHONE_MODELS_BY_USER)) {
    const { id: userId, companyId } = users[userKey];
    await database.models.Session.upsert({
      id: getDemoId('session', userKey),
      companyId,
      userId,
      deviceName,
      createdAt: subDays(now, SESSION_AGE_DAYS),
      expiresAt: addDays(now, SESSION_AGE_DAYS),
      lastSyncAt: now,
    });
  }
}
