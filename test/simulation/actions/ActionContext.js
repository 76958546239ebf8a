export const TOWN_CENTER = { lat: 50.1, lng: -5.2 };

/** Ends an action that has nothing to work on. */
export class NoCandidateError extends Error {}

/** What a user sees on their own device, and their random choices. */
export class ActionContext {
  constructor(simulatedUser, app) {
    this.simulatedUser = simulatedUser;
    this.app = app;
    this.client = app.client;
    this.view = app.view;
    this.random = simulatedUser.random;
    this.user = app.view.get('users', simulatedUser.account.id);
    this.company = app.view.get('companies', this.user.companyId);
  }

  get today() {
    return this.app.device.getTime().toLocaleDateString('en-CA', { timeZone: this.company.timeZone });
  }

  commit(requests, options) {
    return this.simulatedUser.commit(this.app, requests, options);
  }

  commitOne(type, payload, options) {
    return this.commit([{ type, payload }], options);
  }

  pickOne(candidates) {
    if (candidates.length === 0) throw new NoCandidateError();
    return this.random.pickOne(candidates);
  }

  pickRecord(collection, isCandidate = () => true) {
    return this.pickOne(this.view.list(collection).filter(isCandidate));
  }

  pickDecimal(maximum, decimals) {
    return this.random.nextInteger(1, maximum * 10 ** decimals) / 10 ** decimals;
  }

  pickAmount(maximum) {
    return this.pickDecimal(maximum, this.simulatedUser.episode.decimals);
  }

  pickQuantity(maximum) {
    return this.pickDecimal(maximum, this.random.pickOne([0, 0, 3]));
  }

  /** Returns a point within about a kilometre of the town centre. */
  pickPosition() {
    return { lat: TOWN_CENTER.lat + this.random.nextInteger(0, 100) / 10_000, lng: TOWN_CENTER.lng };
  }

  /** Returns where a rep stands who is at the customer's pin. */
  getPositionAt(customerId) {
    const { lat, lng } = this.view.get('customers', customerId) ?? {};
    return lat ? { lat, lng } : TOWN_CENTER;
  }
}
