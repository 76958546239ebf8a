import { getOperationDefinition } from '@roadtill/core';

const NUMBERED_COLLECTIONS = ['orders', 'invoices', 'payments', 'creditNotes'];
const TMP_NUMBER_PATTERN = /^(TMP-\w+-)(\d+)$/;

/** Numbers the reps' new documents as their phones would. */
export class TmpNumbers {
  lastSerialsByPrefix = new Map();

  constructor(records) {
    const documents = NUMBERED_COLLECTIONS.flatMap((collection) => records.list(collection));
    // A failed document's TMP number survives only as the `number` of its review item.
    for (const { tmpNumber, number } of [...documents, ...records.list('reviewItems')]) {
      const [, prefix, serial] = TMP_NUMBER_PATTERN.exec(tmpNumber ?? number) ?? [];
      if (Number(serial) > (this.lastSerialsByPrefix.get(prefix) ?? 0))
        this.lastSerialsByPrefix.set(prefix, Number(serial));
    }
  }

  takeNextNumber(rep) {
    const prefix = `TMP-${rep.id.slice(0, 4).toUpperCase()}-`;
    const serial = (this.lastSerialsByPrefix.get(prefix) ?? 0) + 1;
    this.lastSerialsByPrefix.set(prefix, serial);
    return prefix + String(serial).padStart(3, '0');
  }

  /** Returns the `[type, payload]` pairs with TMP numbers. An invoice made together with its order shares its number. */
  numberOperations(records, actor, operations) {
    if (actor.role !== 'rep') return operations;
    const numbersById = new Map();
    return operations.map(([type, payload]) => {
      const collection = getOperationDefinition(type)?.collection;
      if (!NUMBERED_COLLECTIONS.includes(collection) || records.get(collection, payload.id)) return [type, payload];
      const tmpNumber = numbersById.get(payload.orderId) ?? this.takeNextNumber(actor);
      numbersById.set(payload.id, tmpNumber);
      return [type, { ...payload, tmpNumber }];
    });
  }
}
