import { CUSTOMER_ACTIONS } from './customerActions.js';
import { DAY_CLOSE_ACTIONS, DAY_CLOSE_REVIEW_ACTIONS } from './dayCloseActions.js';
import { FIELD_ACTIONS, PLANNING_ACTIONS } from './fieldActions.js';
import { ADMIN_ACTIONS, MANAGER_ACTIONS } from './officeActions.js';
import { ORDER_ACTIONS } from './orderActions.js';
import { QUEUE_ACTIONS } from './queueActions.js';

const repeatByWeight = (...actionLists) =>
  actionLists.flat().flatMap(({ weight, perform }) => Array(weight).fill(perform));

const REP_ACTIONS = [...ORDER_ACTIONS, ...CUSTOMER_ACTIONS, ...FIELD_ACTIONS, ...DAY_CLOSE_ACTIONS, ...QUEUE_ACTIONS];
const OFFICE_ACTIONS = [...PLANNING_ACTIONS, ...DAY_CLOSE_REVIEW_ACTIONS, ...MANAGER_ACTIONS];

const ACTIONS_BY_ROLE = {
  rep: repeatByWeight(REP_ACTIONS),
  manager: repeatByWeight(REP_ACTIONS, OFFICE_ACTIONS),
  admin: repeatByWeight(REP_ACTIONS, OFFICE_ACTIONS, ADMIN_ACTIONS),
};

export function performRandomAction(context) {
  return context.pickOne(ACTIONS_BY_ROLE[context.user.role])(context);
}
