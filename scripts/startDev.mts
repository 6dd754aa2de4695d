import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { createServer } from 'node:net';
import concurrently from 'concurrently';

const ports = {
  PORT: process.env.PORT || '4000',
  METRO_PORT: process.env.METRO_PORT || '8081',
  PREVIEW_PORT: process.env.PREVIEW_PORT || '5173',
};

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

async function assertPortIsFree(variableName: string, port: string) {
  const server = createServer().listen(Number(port), '127.0.0.1');
  try {
    await once(server, 'listening');
  } catch {
    exitWithMessage(
      `Port ${port} is taken: stop the program that uses it, or set ${variableName} to a free port.`,
    );
  }
  await once(server.close(), 'close');
}

/** The script prints its own reason for a failure. */
function runServerScript(scriptName: string) {
  const { status } = spawnSync(`npm run --silent --prefix server ${scriptName}`, {
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(1);
}

if (!existsSync('server/node_modules')) {
  exitWithMessage("The server's packages are missing: run `npm ci --prefix server`.");
}
for (const [variableName, port] of Object.entries(ports)) await assertPortIsFree(variableName, port);
runServerScript('dev:check');
if (process.argv.includes('--reset')) runServerScript('dev:reset');

console.log(`
  Preview  http://127.0.0.1:${ports.PREVIEW_PORT}
  API      http://127.0.0.1:${ports.PORT}
  Metro    http://127.0.0.1:${ports.METRO_PORT}

  The test logins follow once the API is ready. Ctrl-C stops all three.
`);

const { result } = concurrently(
  [
    { name: 'api', command: 'npm run --silent --prefix server dev', env: ports },
    {
      name: 'metro',
      command: `react-native start --no-interactive --host ${process.env.HOST || '127.0.0.1'} --port ${ports.METRO_PORT}`,
    },
    { name: 'preview', command: 'npm run --silent dev:preview', env: ports },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);
await result.catch(() => process.exit(1));
