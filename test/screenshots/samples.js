/** Returns the ids that shots take as params. An id is undefined if `company` has no such record. */
export async function findSamples(company) {
  const { rep } = company;
  async function findLatest(collection, isMatch = () => true) {
    const records = (await company.listRecords(collection)).filter(isMatch);
    return records.sort((left, right) => (left.createdAt ?? '').localeCompare(right.createdAt ?? '')).at(-1);
  }
  const findId = async (...args) => (await findLatest(...args))?.id;
  const isByRep = ({ repId }) => repId === rep.id;
  const order = await findLatest('orders', (candidate) => isByRep(candidate) && candidate.invoiceId);

  return {
    repId: rep.id,
    warehouseId: rep.warehouseIds[0],
    journalId: rep.journalIds[0],
    orderId: order?.id,
    invoiceId: order?.invoiceId,
    customerId: order?.customerId,
    productId: order?.lines[0].productId,
    paymentId: await findId('payments', isByRep),
    creditNoteId: await findId('creditNotes', isByRep),
    dayCloseId: await findId('dayCloses'),
    caseId: await findId('cases', ({ thread }) => thread.length > 0),
    itemId: await findId('reviewItems'),
    oldestItemId: (await company.listRecords('reviewItems', { orderBy: 'created_at' }))[0]?.id,
    groupId: await findId('listedGroups'),
    promotionId: await findId('promotions'),
    documentId: await findId('stockDocuments'),
  };
}
