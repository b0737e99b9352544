import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

const outputOf = (program: string, ...args: string[]) => execFileSync(program, args, { encoding: 'utf8' }).trim();

/** One of PostgreSQL's programs: in `POSTGRES_BIN`, or where `pg_config` says. */
function postgresProgram(name: string): string {
  try {
    return join(process.env.POSTGRES_BIN || outputOf('pg_config', '--bindir'), name);
  } catch (cause) {
    throw new Error('Install PostgreSQL, or set POSTGRES_BIN to the folder that holds initdb.', { cause });
  }
}

/**
 * A throw-away PostgreSQL that listens only on a socket in its own private folder. Given another's address, it is a
 * streaming replica of that one.
 */
export async function startPostgres(primaryUrl?: string) {
  const folder = mkdtempSync(join(tmpdir(), 'postgres-'));
  const data = join(folder, 'data');
  // PostgreSQL refuses to run as root.
  const nobody = (flag: string) => Number(outputOf('id', flag, 'nobody'));
  const user = process.getuid?.() === 0 ? { uid: nobody('-u'), gid: nobody('-g') } : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder };
  const run = (name: string, ...args: string[]) => promisify(execFile)(postgresProgram(name), args, options);

  if (primaryUrl) await run('pg_basebackup', '-d', primaryUrl, '-D', data, '-R', '--checkpoint=fast', '--no-sync');
  else await run('initdb', '-D', data, '-U', 'postgres', '--auth=trust', '-E', 'UTF8', '--no-locale', '--no-sync');

  let halt = async (): Promise<unknown> => undefined;
  function resume(): Promise<void> {
    const settings = ['listen_addresses=', 'port=5432', 'fsync=off', 'max_connections=400'];
    const args = ['-D', data, '-k', folder, ...settings.flatMap((setting) => ['-c', setting])];
    const child = spawn(postgresProgram('postgres'), args, { ...options, stdio: ['ignore', 'ignore', 'pipe'] });
    const ended = once(child, 'exit');
    halt = () => {
      child.kill('SIGQUIT');
      return ended;
    };
    let log = '';
    return new Promise((resolve, reject) => {
      child.stderr.on('data', (chunk) => {
        log = (log + chunk).slice(-4000);
        if (log.includes('ready to accept')) resolve();
      });
      ended.then(() => reject(new Error(`PostgreSQL ended before it was ready:\n${log}`)), reject);
    });
  }
  await resume();

  return {
    url: `postgresql://postgres@localhost:5432/postgres?host=${folder}`,
    /** Ends it as a crash would, and keeps its files for `resume`. */
    crash: () => halt(),
    resume,
    async remove() {
      await halt();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
