import { randomUUID } from 'node:crypto';

/** Signatures and customers' histories arrive after the first download, so this waits for one more sync. */
async function openSynced(device, user) {
  await device.open(user);
  await device.syncNow();
}

async function openDownloading(device, { rep: { email, password } }) {
  await device.goto();
  await device.page.route('**/sync/pull*', () => {});
  await device.page.evaluate((login) => void window.roadtillDev.client.signIn(login), { email, password });
  await device.waitForSessionStatus('downloading');
}

async function openWithBrokenStorage(device, { rep }) {
  await device.open(rep);
  await device.page.evaluate(() => {
    const { client, services } = window.roadtillDev;
    services.storage.get = () =>
      Promise.reject(new DOMException('Internal error opening backing store', 'UnknownError'));
    client.reload();
  });
  await device.waitForSessionStatus('broken');
}

/** Leaves one payment refused, because its journal was unassigned before it synced, and another waiting. */
async function openWithQueuedWork(device, company, { customerId }) {
  const { admin, rep } = company;
  const [cashJournalId, bankJournalId] = rep.journalIds;
  const assignJournals = (journalIds) => company.submit(admin, 'user.update', { id: rep.id, journalIds });
  async function queuePayment(journalId) {
    await device.setAirplaneMode(true);
    await device.commit([{ type: 'payment.record', payload: { id: randomUUID(), customerId, journalId, amount: 60 } }]);
  }

  await device.open(rep);
  await queuePayment(bankJournalId);
  await assignJournals([cashJournalId]);
  await device.setAirplaneMode(false);
  await device.syncNow();
  await queuePayment(cashJournalId);
  await assignJournals(rep.journalIds);
}

/** Each `(device, company, samples)` brings a new device to the point from which its shots are taken. */
export const SESSIONS = {
  rep: (device, { rep }) => openSynced(device, rep),
  manager: (device, { manager }) => openSynced(device, manager),
  admin: (device, { admin }) => openSynced(device, admin),
  newRep: (device, { newRep }) => device.open(newRep),
  signedOut: (device) => device.open(null),
  downloading: openDownloading,
  brokenStorage: openWithBrokenStorage,
  queuedWork: openWithQueuedWork,
};
