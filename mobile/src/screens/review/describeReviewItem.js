import { COLLECTIONS } from '@roadtill/core';

/** Returns "Order SO-000012", for example. */
export function describeReviewItem({ documentCollection, number }) {
  const { label } = COLLECTIONS[documentCollection];
  return [label[0].toUpperCase() + label.slice(1), number].filter(Boolean).join(' ');
}
