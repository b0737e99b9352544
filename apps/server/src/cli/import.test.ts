import { once } from 'node:events';
import { mkdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { afterAll, expect, test } from 'vitest';
import { cleanUp, cli, importRecords, launch, tempDir } from '../testing/processes.ts';
import { recall } from '../testing/records.ts';

afterAll(cleanUp);

function folderWith(files) {
  const dir = tempDir();
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(join(dir, path, '..'), { recursive: true });
    writeFileSync(
      join(dir, path),
      Array.isArray(content) ? content.map((line) => JSON.stringify(line)).join('\n') : content,
    );
  }
  return dir;
}

const exported = async (data) => (await cli('export', '--data', data)).stdout;

test('counts added, changed, unchanged and refused rows, and names the refused', async () => {
  const data = tempDir();
  await importRecords(data, [recall('a'), recall('b')]);
  const dir = folderWith({
    'content/x.jsonl': [
      recall('a'),
      recall('b', { hazard: 'Fall' }),
      { id: 'bad' },
      recall('c'),
      recall('c', { hazard: 'Other' }),
    ],
    'content/.DS_Store': 'x',
  });
  const result = await cli('import', dir, '--data', data, '--json');
  expect(result.json()).toMatchObject({
    sources: [{ id: 'content', added: 1, changed: 1, unchanged: 1, refused: 2 }],
    refusals: [
      { file: join(dir, 'content/x.jsonl'), position: 'line 3' },
      { position: 'line 5', reason: expect.stringContaining('same id') },
    ],
  });
  expect((await cli('import', dir, '--data', data, '--json')).json().sources).toMatchObject([
    { added: 0, changed: 0, unchanged: 3 },
  ]);
});

test('files give the same counts and records together as one at a time, with or without a bad one among them', async () => {
  const good = {
    '1.jsonl': [recall('a'), recall('b')],
    '3.jsonl': [recall('a', { hazard: 'Fall' }), recall('b'), recall('c')],
    '4.jsonl': [recall('a', { hazard: 'Burns', publishedAt: '2020-02-02' })],
  };
  const apart = tempDir();
  for (const records of Object.values(good)) await importRecords(apart, records);
  for (const files of [good, { ...good, '2.jsonl': [{ id: 'bad' }] }]) {
    const data = tempDir();
    const result = await cli('import', '--source', 'content', folderWith(files), '--data', data, '--json');
    expect(result.json().sources).toEqual([{ id: 'content', added: 3, changed: 2, unchanged: 1, refused: 0 }]);
    expect(await exported(data)).toBe(await exported(apart));
  }
});

test('a file that fails midway leaves nothing, the others go in, and the command fails with the cause', async () => {
  const data = tempDir();
  const row = { NID: '1', Title: 'Pipwick' };
  const dir = folderWith({
    'ca-recalls/cut.json': `[${JSON.stringify(row)},{"NID":`,
    'us-cpsc/other.json': JSON.stringify([row]),
    'content/x.jsonl': [recall('a')],
    'us-fad/x.json': '',
  });
  const { code, stderr } = await cli('import', dir, '--data', data);
  expect(code).toBe(1);
  expect(stderr).toMatch(
    /us-fad: its name is not a source id.*cut\.json: it is cut short.*other\.json: none of its rows is a record of us-cpsc/s,
  );
  expect(
    (await exported(data))
      .trim()
      .split('\n')
      .map((line) => JSON.parse(line).id),
  ).toEqual(['a']);
});

test('a process killed in the middle of a file leaves none of it', async () => {
  const data = tempDir();
  await importRecords(data, [recall('before')]);
  const dir = folderWith({
    'content/big.jsonl': Array.from({ length: 60_000 }, (_, index) => recall(`r${index}`, { body: 'x '.repeat(600) })),
  });
  const child = launch(['import', dir, '--data', data]);
  // The log grows only once the transaction has outgrown SQLite's cache, which is well before its end.
  while (
    (statSync(join(data, 'content.db-wal'), { throwIfNoEntry: false })?.size ?? 0) < 2_000_000 &&
    child.exitCode === null
  )
    await setTimeout(20);
  child.kill('SIGKILL');
  expect((await once(child, 'exit'))[1]).toBe('SIGKILL');
  expect((await exported(data)).trim().split('\n')).toHaveLength(1);
});

test('a mistyped source or folder is named', async () => {
  const results = await Promise.all([
    cli('import', '--source', 'nope', 'x'),
    cli('export', '--data', join(tempDir(), 'none')),
  ]);
  expect(results).toMatchObject([
    { code: 1, stderr: expect.stringContaining('no source "nope"') },
    { code: 1, stderr: expect.stringContaining('no store') },
  ]);
});
