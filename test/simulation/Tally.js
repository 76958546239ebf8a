/** Counts what a run did, by category and name. */
export class Tally {
  counts = { saved: {}, failedOnServer: {}, refusedOnDevice: {}, faults: {}, checks: {} };

  add(category, name) {
    this.counts[category][name] = (this.counts[category][name] ?? 0) + 1;
  }

  getTotal(category) {
    return Object.values(this.counts[category]).reduce((total, count) => total + count, 0);
  }
}
