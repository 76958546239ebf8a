import { readMovements } from '../services/stock/readMovements.js';
import { readSuggestedLoad } from '../services/stock/readSuggestedLoad.js';

export async function getMovements({ app, user, query }, response) {
  response.json(await readMovements(app.locals, user, query));
}

export async function getSuggestedLoad({ app, user, query }, response) {
  response.json(await readSuggestedLoad(app.locals, user, query));
}
