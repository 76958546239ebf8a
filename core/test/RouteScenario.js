import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { getRoute } from '../src/index.js';
import { TestCompany } from './TestCompany.js';

/** A TestCompany whose rep has the shops A, B and C on today's route. Shop D is not on it. */
export class RouteScenario extends TestCompany {
  date = '2027-03-10';

  constructor(settings) {
    super(settings);
    this.shopIds = Object.fromEntries(
      ['A', 'B', 'C', 'D'].map((name) => [name, this.addCustomer({ name, lat: 44, lng: 9 })]),
    );
    this.publish(['A', 'B', 'C']);
  }

  publish(names, fields) {
    const customerIds = names.map((name) => this.shopIds[name]);
    return this.submit(this.managerId, 'route.publish', { repId: this.repId, date: this.date, customerIds, ...fields });
  }

  handOver(repId, toRepId) {
    return this.submit(this.managerId, 'route.handOver', { repId, date: this.date, toRepId });
  }

  /** Returns the new visit. */
  checkIn(name, fields, envelope) {
    const id = randomUUID();
    const { error } = this.submit(
      this.repId,
      'visit.checkIn',
      { id, customerId: this.shopIds[name], ...fields },
      envelope,
    );
    assert.equal(error, undefined);
    return this.records.get('visits', id);
  }

  /** Returns the completed visit. */
  checkOut({ id }, fields) {
    assert.equal(this.submit(this.repId, 'visit.checkOut', { id, ...fields }).error, undefined);
    return this.records.get('visits', id);
  }

  skip(name) {
    return this.submit(this.repId, 'visit.skip', {
      id: randomUUID(),
      customerId: this.shopIds[name],
      reason: 'Road closed',
    });
  }

  getStops(repId = this.repId, date = this.date) {
    return getRoute(this.records, repId, date).stops;
  }

  /** Returns texts such as "1 A visited". */
  describeStops(repId, date) {
    return this.getStops(repId, date).map(
      ({ seq, customerId, state, isUnplanned }) =>
        `${seq} ${this.records.get('customers', customerId).name} ${state}${isUnplanned ? ' unplanned' : ''}`,
    );
  }

  listNotifications(userId) {
    return this.records.list('notifications').filter((notification) => notification.userId === userId);
  }
}
