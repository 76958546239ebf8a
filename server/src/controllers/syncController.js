import { readCustomerHistories } from '../services/sync/history.js';
import { pullPage } from '../services/sync/pull.js';
import { pushOperations } from '../services/sync/push.js';

export async function pushChanges(request, response) {
  response.json(await pushOperations(request.app.locals, request.user, request.body));
}

export async function pullChanges(request, response) {
  const { user, lastCommitAt } = request;
  response.type('json').send(await pullPage(request.app.locals, { user, lastCommitAt }, request.query));
}

export async function pullHistory(request, response) {
  response.json(await readCustomerHistories(request.app.locals, request.user, request.body));
}
