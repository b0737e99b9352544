// Runs a command with TEST_DATABASE_URL set to a throw-away PostgreSQL.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { startPostgres } from '../packages/service/src/testing/postgres-server.ts';

const [command, ...args] = process.argv.slice(2);
if (!command) throw new Error('Usage: npm run with-postgres -- COMMAND [ARGUMENT...]');

const postgres = await startPostgres();
try {
  const child = spawn(command, args, { stdio: 'inherit', env: { ...process.env, TEST_DATABASE_URL: postgres.url } });
  for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal));
  const [code] = await once(child, 'exit');
  process.exitCode = code ?? 1;
} finally {
  await postgres.remove();
}
