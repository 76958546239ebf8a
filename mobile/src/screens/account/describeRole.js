import { ROLE_LABELS } from '@roadtill/core';

export function describeRole({ role, csr }) {
  return csr ? 'Customer service' : ROLE_LABELS[role];
}
