import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';

const FROM_SOURCE = ['--import', 'tsx', fileURLToPath(new URL('main.ts', import.meta.url))];
export const BUILT = [fileURLToPath(new URL('../../../../bin/consumer-safety.js', import.meta.url))];
const children = new Set();
const folders = [];

export function tempDir() {
  folders.push(mkdtempSync(join(tmpdir(), 'consumer-safety-')));
  return folders.at(-1);
}

export function launch(args, env = {}, program = FROM_SOURCE) {
  const child = spawn(process.execPath, [...program, ...args], { env: { ...process.env, ...env } });
  children.add(child);
  child.on('exit', () => children.delete(child));
  return child;
}

export const cli = (...args) => cliWith({}, ...args);

export async function cliWith(env, ...args) {
  const child = launch(args, env);
  const [stdout, stderr, [code]] = await Promise.all([text(child.stdout), text(child.stderr), once(child, 'exit')]);
  return { stdout, stderr, code, json: () => JSON.parse(stdout) };
}

export async function kill(child) {
  if (!children.has(child)) return;
  child.kill('SIGKILL');
  await once(child, 'exit');
}

/** Starts `serve` or `intake serve` on a free port, and resolves once it has printed its address. */
export function start(args, env = {}, program = FROM_SOURCE) {
  const child = launch(
    args.includes('--port') ? args : [...args, '--port', '0'],
    { RATE_LIMIT: 'off', ...env },
    program,
  );
  let log = '';
  return new Promise((resolve, reject) => {
    const read = (chunk) => {
      log += chunk;
      const [url, port] = /http:\/\/127\.0\.0\.1:(\d+)/.exec(log) ?? [];
      if (url) resolve({ url, port, child, log: () => log, stop: () => kill(child) });
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    child.on('exit', () => reject(new Error(`It ended before it was ready: ${log}`)));
  });
}

export async function importRecords(data, records) {
  const file = join(tempDir(), 'records.jsonl');
  writeFileSync(file, records.map((record) => JSON.stringify(record)).join('\n'));
  const result = await cli('import', '--source', 'content', file, '--data', data, '--json');
  if (result.code !== 0 || result.json().refusals.length > 0) throw new Error(result.stdout + result.stderr);
}

export async function cleanUp() {
  await Promise.all([...children].map(kill));
  for (const folder of folders.splice(0)) rmSync(folder, { recursive: true, force: true });
}
