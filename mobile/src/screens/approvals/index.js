import { isManager } from '@roadtill/core';
import { ApprovalsScreen } from './ApprovalsScreen.js';

export { useApproval } from './useApproval.js';

export const approvalScreens = [
  {
    name: 'Approvals',
    component: ApprovalsScreen,
    title: 'Approvals',
    path: 'approvals',
    isAllowed: ({ user }) => isManager(user),
  },
];
