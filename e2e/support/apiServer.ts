import { execFile, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

const SERVER_DIRECTORY = path.join(__dirname, '../../server');
const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/';

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts the dev entry point of the real server, on a free port and a new database. */
export async function startApiServer() {
  const port = await findFreePort();
  const databaseUrl = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  databaseUrl.pathname = `/paperwick_e2e_${randomUUID().slice(0, 8)}`;
  // Only these variables are passed, so that a real feed or mail server in the environment is never used.
  const options = {
    cwd: SERVER_DIRECTORY,
    env: {
      PATH: process.env.PATH,
      PORT: String(port),
      DATABASE_URL: databaseUrl.href,
      SIMULATION_ORIGIN_MS: String(Date.now()),
    },
  };

  const child = spawn(process.execPath, ['--import', 'tsx', 'dev/main.ts'], {
    ...options,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  async function stopServer() {
    child.kill('SIGKILL');
    await exit;
    await promisify(execFile)(process.execPath, ['--import', 'tsx', 'dev/resetDatabase.ts'], options);
  }

  const isReady = await new Promise((resolve) => {
    void exit.then(() => resolve(false));
    createInterface(child.stdout).on('line', (line) => {
      if (line.startsWith('API ready')) resolve(true);
      if (line.startsWith('{')) console.log(`[api] ${line}`);
    });
  });
  if (!isReady) {
    await stopServer();
    throw new Error(`server/dev/main.ts exited with code ${child.exitCode} before it was ready`);
  }
  return { url: `http://127.0.0.1:${port}`, stop: stopServer };
}
