import { acceptReviewItemOperation, dismissReviewItemOperation, postReviewItemOperation } from './resolveReviewItem.js';

export { FAILURES_BY_DOCUMENT } from './reporting.js';
export { REVIEW_ITEMS_BY_STATE } from './reviewItems.js';

export const reviewOperations = [postReviewItemOperation, dismissReviewItemOperation, acceptReviewItemOperation];
