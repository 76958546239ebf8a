/** Thrown by a partially loaded store. Its owner loads what was requested and runs the operation again. */
export class RecordsNotLoadedError extends Error {
  constructor(collection) {
    super(`Requested records of collection "${collection}" are not loaded`);
    this.name = 'RecordsNotLoadedError';
  }
}
