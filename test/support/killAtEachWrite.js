import assert from 'node:assert/strict';

/**
 * Repeats a scenario, killing the app before its first storage write, then before its second, and so on, until `act`
 * completes. `verify(fixture, { hasSucceeded })` runs each time on the restarted app, which is offline.
 */
export async function killAtEachWrite({ arrange, act, verify }) {
  let killCount = 0;
  for (let wasKilled = true; wasKilled; killCount += 1) {
    const fixture = await arrange();
    const { app } = fixture;
    app.remainingWriteCount = killCount;
    const [{ status, reason }] = await Promise.allSettled([act(fixture)]);
    wasKilled = app.isKilled;
    if (reason && !wasKilled) throw reason;
    fixture.goOffline();
    await fixture.restart();
    await verify(fixture, { hasSucceeded: status === 'fulfilled' });
  }
  assert.ok(killCount > 1, 'The scenario made no storage write');
}
