import { parseJsonBody } from '../middlewares/jsonBody.js';
import { KeyedQueue } from '../services/records/KeyedQueue.js';
import { readCustomerHistories } from '../services/sync/history.js';
import { pullPage } from '../services/sync/pull.js';
import { pushOperations } from '../services/sync/push.js';

// Enough for one batch to commit while the next is parsed. The others wait as bytes, which take far less memory.
const pushQueue = new KeyedQueue({ concurrency: 8 });

export async function pushChanges({ app, user, body }, response) {
  response.json(await pushQueue.add(user.companyId, () => pushOperations(app.locals, user, parseJsonBody(body))));
}

export async function pullChanges(request, response) {
  const { user, lastCommitAt } = request;
  response.type('json').send(await pullPage(request.app.locals, { user, lastCommitAt }, request.query));
}

export async function pullHistory(request, response) {
  response.json(await readCustomerHistories(request.app.locals, request.user, request.body));
}
