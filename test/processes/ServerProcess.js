import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { TEST_TOKEN_SECRET } from '@roadtill/server/test';
import { execa } from 'execa';
import getPort from 'get-port';

const REPOSITORY_DIRECTORY = new URL('../..', import.meta.url);

/** One `npm start`. Its database connections have `name` as their application_name. */
export class ServerProcess {
  logEntries = [];

  constructor(name, { databaseUrl, smtpUrl }) {
    Object.assign(this, { name, databaseUrl, smtpUrl });
  }

  async start() {
    this.port ??= await getPort({ host: '127.0.0.1' });
    this.url = `http://127.0.0.1:${this.port}`;
    const env = {
      DATABASE_URL: `${this.databaseUrl}${this.databaseUrl.includes('?') ? '&' : '?'}application_name=${this.name}`,
      TOKEN_SECRET: TEST_TOKEN_SECRET,
      HOST: '127.0.0.1',
      PORT: String(this.port),
      SMTP_URL: this.smtpUrl,
      MAIL_FROM: 'office@example.com',
      LOG_LEVEL: 'info',
    };
    this.subprocess = execa('npm', ['start', '--silent'], { cwd: REPOSITORY_DIRECTORY, env, reject: false });
    const lines = createInterface(this.subprocess.stdout).on('line', (line) => {
      const entry = JSON.parse(line);
      this.logEntries.push(entry);
      if (entry.msg === 'Server listening') lines.emit('listening', entry.pid);
    });
    const earlyExit = this.subprocess.then(({ stderr }) => {
      this.exitOutput = stderr;
      this.pid = undefined;
      throw new Error(`Server ${this.name} exited: ${stderr}`);
    });
    // The logged id is the server's own: npm cannot forward SIGKILL.
    [this.pid] = await Promise.race([once(lines, 'listening'), earlyExit]);
  }

  get isRunning() {
    return this.pid !== undefined;
  }

  async kill() {
    if (this.isRunning) process.kill(this.pid, 'SIGKILL');
    await this.subprocess;
  }
}
