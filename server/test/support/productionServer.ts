import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';

const MAIN_PATH = fileURLToPath(new URL('../../dist/main.js', import.meta.url));
const NEWS_FEEDS_PATH = fileURLToPath(new URL('../fixtures/noNewsFeeds.json', import.meta.url));

export async function findFreePort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Runs `dist/main.js` on loopback and resolves once it is ready. `variables` needs DATABASE_URL and PRICE_FEED_URL. */
export async function startProductionServer(variables: Record<string, string>) {
  const port = variables.PORT ?? String(await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const env = {
    HOST: '127.0.0.1',
    PORT: port,
    PUBLIC_URL: url,
    JWT_SECRET: 'test-secret-with-at-least-32-characters',
    SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}`,
    MAIL_FROM: 'no-reply@paperwick.test',
    NEWS_FEEDS_FILE: NEWS_FEEDS_PATH,
    ...variables,
  };
  const child = spawn(process.execPath, [MAIN_PATH], {
    env,
    stdio: ['ignore', process.env.LOG_LEVEL ? 'inherit' : 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  while (!(await fetch(`${url}/readyz`).catch(() => undefined))?.ok) {
    if (!isRunning()) throw new Error(`The server exited with code ${child.exitCode} before it was ready`);
    await setTimeout(100);
  }

  return {
    url,
    port,
    pid: child.pid,
    isRunning,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      await exited;
    },
  };
}

export type ProductionServer = Awaited<ReturnType<typeof startProductionServer>>;
