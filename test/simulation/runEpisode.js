import { startTestServer } from '@roadtill/server/test';
import { Episode } from './Episode.js';

/** Runs one episode against the real server on a throw-away database. A failure names the `seed`. */
export async function runEpisode({ seed, operationCount, tally }) {
  const server = await startTestServer();
  const episode = new Episode({ server, seed, tally });
  try {
    await episode.run(operationCount);
  } catch (cause) {
    const command = `npm run simulate -- --seed ${seed} --operations ${operationCount}`;
    throw new Error(`Simulation failed with seed ${seed} (${command}): ${cause.message}`, { cause });
  } finally {
    await episode.stop();
    await server.stop();
  }
}
