import { parseInput, timeSchema } from '@roadtill/core';
import { z } from 'zod';
import { readSnapshot } from '../database/queries.js';
import { assertKnownCommit } from '../records/commits.js';
import { decodeCursor, encodeCursor, getStepIndex, PULL_STEPS, startPass } from './pullCursor.js';
import { PullPage } from './PullPage.js';
import { selectPullState } from './pullState.js';
import { selectChanges } from './selectChanges.js';
import { selectRemovals } from './selectRemovals.js';
import { countWorkingSet } from './workingSet.js';

/*
 * A pull is a series of passes over the tables. Each pass sends the rows last changed in (since, until]. A row that
 * changes between two pages leaves that range, and the next pass, which starts at `until`, sends it. The pull ends
 * when a pass completes in a snapshot with no commit after `until`: the pages then add up to exactly that snapshot.
 */

const MAX_PARTIAL_PROGRESS = 0.99;

const pullSchema = z.object({
  since: timeSchema.optional(),
  page: z.string('Page must be the nextPage of the previous reply.').optional(),
  checkpoint: timeSchema.optional(),
});

function getKeyOfItem({ section }, jsonText, { until }) {
  const item = JSON.parse(jsonText);
  return section === 'changes' ? { id: item.id, updatedAt: item.updatedAt } : { id: item, updatedAt: until };
}

/** Fills `page` from `cursor`. Returns the cursor of the next page, or null when the pull is complete. */
async function fillPage(state, page, cursor) {
  for (const step of PULL_STEPS.slice(getStepIndex(cursor.step))) {
    const selectItems = step.section === 'changes' ? selectChanges : selectRemovals;
    const after = step.name === cursor.step ? cursor.after : null;
    const items = await selectItems(state, step.table, { ...cursor, after }, page.capacity);
    page.add(step, items);
    if (page.isFull) return { ...cursor, step: step.name, after: getKeyOfItem(step, items.at(-1), cursor) };
  }
  if (cursor.until >= state.lastCommitAt) return null;
  return fillPage(state, page, { ...cursor, ...startPass(cursor.until, state.lastCommitAt) });
}

/** Reads the page at `cursor` in one snapshot. A `cursor` without `until` starts the first pass. */
function readPage(database, user, cursor) {
  return readSnapshot(database, async (transaction) => {
    const state = await selectPullState(database, user, transaction);
    const page = new PullPage();
    const nextCursor = await fillPage(state, page, { ...startPass(cursor.since, state.lastCommitAt), ...cursor });
    return { page, nextCursor, timestamp: state.lastCommitAt };
  });
}

/** Like `readPage`, with `progress`. The total is an estimate, so it is counted beside the first page's snapshot. */
async function readDownloadPage(database, user, cursor) {
  const [result, totalCount] = await Promise.all([
    readPage(database, user, cursor),
    cursor.totalCount ?? selectPullState(database, user).then((state) => countWorkingSet(state, cursor)),
  ]);
  if (!result.nextCursor) return { ...result, progress: 1 };
  const sentCount = cursor.sentCount + result.page.rowCount;
  const progress = Math.min(sentCount / totalCount, MAX_PARTIAL_PROGRESS);
  return { ...result, nextCursor: { ...result.nextCursor, sentCount, totalCount }, progress };
}

/**
 * Returns one page of a pull as JSON text. `lastCommitAt` is the company's last commit as read when `user` was
 * authenticated, which answers an idle pull without another query.
 */
export async function pullPage({ database, clock }, { user, lastCommitAt }, query) {
  const { since = null, page: cursorText, checkpoint } = parseInput(pullSchema, query);
  const cursor = cursorText ? decodeCursor(cursorText) : null;
  for (const timestamp of new Set([checkpoint, cursor?.until])) {
    if (timestamp && timestamp !== lastCommitAt) await assertKnownCommit(database, user.companyId, timestamp);
  }

  const serverTime = clock.now().toISOString();
  const isIdle = !cursor && since && since >= lastCommitAt;
  if (isIdle) return new PullPage().serialize({ timestamp: lastCommitAt, nextPage: null, serverTime });

  const position = cursor ?? { since, startedAt: serverTime, sentCount: 0, totalCount: null };
  const { page, nextCursor, ...fields } = await (since ? readPage : readDownloadPage)(database, user, position);
  return page.serialize({ ...fields, nextPage: nextCursor && encodeCursor(nextCursor), serverTime });
}
