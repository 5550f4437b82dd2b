import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync } from 'node:fs';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import getPort from 'get-port';

import { OUTPUT_DIRECTORY, PROJECT_ROOT } from './paths';

const READY_MESSAGE = 'Runeline is ready';

/** Returns the address of a new database on the server that DATABASE_URL names. */
function createDatabaseUrl(): string {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///');
  url.pathname = `/runeline_e2e_${process.pid}`;
  return url.href;
}

async function dropDatabase(databaseUrl: string): Promise<void> {
  const python = path.join(PROJECT_ROOT, 'server/.venv/bin/python');
  await promisify(execFile)(python, [path.join(__dirname, 'drop_database.py'), databaseUrl]);
}

/** Starts what `npm run dev:server` starts, on a free port and a database of its own. */
export async function startApiServer() {
  const port = await getPort();
  const databaseUrl = createDatabaseUrl();
  const logPath = path.join(OUTPUT_DIRECTORY, 'e2e-server.log');
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const log = createWriteStream(logPath);

  const launcher = spawn(path.join(PROJECT_ROOT, 'dev/server/start.sh'), ['--no-metro'], {
    cwd: PROJECT_ROOT,
    env: {
      ...process.env,
      API_PORT: String(port),
      DATABASE_URL: databaseUrl,
      RATE_LIMIT_ENABLED: 'false',
    },
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  launcher.stderr.pipe(log, { end: false });
  const exited = once(launcher, 'exit');

  async function stopServer() {
    launcher.kill('SIGTERM');
    await exited;
    await dropDatabase(databaseUrl);
  }

  const isReady = await new Promise<boolean>((resolve) => {
    void exited.then(() => resolve(false));
    createInterface(launcher.stdout).on('line', (line) => {
      log.write(`${line}\n`);
      if (line.includes(READY_MESSAGE)) resolve(true);
    });
  });
  if (!isReady) {
    await Promise.allSettled([stopServer()]);
    throw new Error(`The development server exited with code ${launcher.exitCode}; see ${logPath}`);
  }
  return { url: `http://127.0.0.1:${port}`, stop: stopServer };
}
