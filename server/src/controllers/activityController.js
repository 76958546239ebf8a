import { listActivity } from '../services/activity/listActivity.js';

export async function handleListActivity({ app, query, user }, response) {
  response.json(await listActivity(app.locals, user.companyId, query));
}
