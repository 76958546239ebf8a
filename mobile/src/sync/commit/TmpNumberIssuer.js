import { getOperationDefinition } from '@roadtill/core';
import { getDocumentKey } from '../queue/entries.js';

const RUNNING_NUMBER_WIDTH = 3;

/** Chooses the TMP numbers of one commit. They are spent only when the commit stores `lastRunningNumber`. */
export class TmpNumberIssuer {
  numbersByDocument = new Map();

  constructor(deviceCode, lastRunningNumber) {
    this.deviceCode = deviceCode;
    this.lastRunningNumber = lastRunningNumber;
  }

  /** Returns `{ tmpNumber?, ownsNumber? }` for `operation`, which succeeds the removed entry `predecessor`, if any. */
  chooseNumber(operation, predecessor, records) {
    const { hasTmpNumber, collection } = getOperationDefinition(operation.type);
    if (!hasTmpNumber) return {};
    // An edit repeats the number, because it creates the record if the first operation fails.
    const existingRecord = records.get(collection, operation.payload.id);
    if (existingRecord) return { tmpNumber: existingRecord.tmpNumber, ownsNumber: predecessor?.ownsNumber };

    const documentKey = getDocumentKey(operation);
    const knownNumber = predecessor?.operation.payload.tmpNumber ?? this.numbersByDocument.get(documentKey);
    const tmpNumber = knownNumber ?? this.issueNumber();
    this.numbersByDocument.set(documentKey, tmpNumber);
    return { tmpNumber, ownsNumber: knownNumber ? predecessor?.ownsNumber : true };
  }

  issueNumber() {
    this.lastRunningNumber += 1;
    return `TMP-${this.deviceCode}-${String(this.lastRunningNumber).padStart(RUNNING_NUMBER_WIDTH, '0')}`;
  }
}
