import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { CompanyFixture, startTestServer, TestClock } from '@roadtill/server/test';
import { createBackup, restoreBackup } from '../support/backups.js';
import { setPassword } from '../support/passwords.js';
import { Phone } from '../support/Phone.js';
import { readCheckedBooks } from '../support/readCheckedBooks.js';

/** A server and its phones, backed up and restored with the commands in docs/server.md. */
export class Installation {
  clock = new TestClock();
  phones = [];

  async start() {
    this.backupDirectory = await mkdtemp(path.join(tmpdir(), 'roadtill-backup-'));
    this.server = await startTestServer({ clock: this.clock });
  }

  async stop() {
    await Promise.all(this.phones.map(({ device }) => device.shutDown()));
    await this.server.stop();
    await this.restoredDatabase?.drop();
    await rm(this.backupDirectory, { recursive: true });
  }

  backUp() {
    return createBackup(this.server.databaseUrl, this.backupDirectory);
  }

  /** Replaces the server with one on the backup. The phones are left offline, so a test decides who syncs first. */
  async restore() {
    await Promise.all(this.phones.map((phone) => phone.goOffline()));
    this.restoredDatabase = await restoreBackup(this.backupDirectory);
    await this.server.stop();
    this.server = await startTestServer({ clock: this.clock, databaseUrl: this.restoredDatabase.url });
  }

  async addPhone(user) {
    const phone = new Phone({ clock: this.clock, getServerUrl: () => this.server.url });
    this.phones.push(phone);
    await phone.setUp(user);
    return phone;
  }

  /** Creates a company with a product at 10.00, and a phone for each of the CompanyFixture's users in `userNames`. */
  async addCompany(userNames) {
    const company = await CompanyFixture.create(this.server);
    const { customerId } = company;
    const productId = await company.addProduct();
    const phones = {};
    for (const name of userNames) {
      await setPassword(company, company[name].user);
      phones[name] = await this.addPhone(company[name].user);
    }
    async function sellAndSync(phone, qty, fields) {
      await phone.sync();
      const sale = await phone.sell({ customerId, productId, qty, ...fields });
      await phone.sync();
      return sale;
    }
    const readBooks = () => readCheckedBooks(this.server.database, company.id);
    return { company, customerId, productId, ...phones, sellAndSync, readBooks };
  }
}
