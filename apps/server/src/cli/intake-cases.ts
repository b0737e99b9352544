import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { extensionOf } from '@consumer-safety/core/redress/attachment';
import { readCaseNumber } from '@consumer-safety/core/redress/case-number';
import { isDay } from '@consumer-safety/core/values/day';
import type { Case, CaseStore } from '@consumer-safety/intake/case-store';
import { statusOf, type Update, updateCase } from '@consumer-safety/intake/casework';
import { hasCaseStore, openCaseStore } from '@consumer-safety/intake/open-intake';
import { print, printJson, printTable } from './output.ts';

interface Reporting {
  data: string;
  json?: boolean;
}

interface Opened {
  store: CaseStore;
  practice: boolean;
}

/** Opens the real intake and the demo's, whichever exist, for as long as `use` takes. */
async function withStores<T>(dataDir: string, use: (each: Opened) => Promise<T[]>): Promise<T[]> {
  const results: T[][] = [];
  for (const practice of [false, true]) {
    if (!(await hasCaseStore(dataDir, practice, process.env))) continue;
    const store = await openCaseStore(dataDir, practice, process.env);
    results.push(await use({ store, practice }).finally(() => store.close()));
  }
  const place = process.env.DATABASE_URL ? 'the database of DATABASE_URL' : dataDir;
  if (results.length === 0) throw new Error(`There is no intake in ${place}. Check --data and DATABASE_URL.`);
  return results.flat();
}

async function withCase<T>(
  dataDir: string,
  typed: string,
  use: (found: Opened & { filed: Case }) => Promise<T>,
): Promise<T> {
  const [result] = await withStores(dataDir, async (each) => {
    const filed = await each.store.find(readCaseNumber(typed).caseNumber);
    return filed ? [await use({ ...each, filed })] : [];
  });
  if (result === undefined) throw new Error(`There is no case ${typed}.`);
  return result;
}

export async function list({ data, json }: Reporting): Promise<void> {
  const cases = await withStores(data, async ({ store, practice }) =>
    (await store.all()).map((filed) => ({
      caseNumber: filed.caseNumber,
      status: statusOf(filed),
      filedAt: filed.history[0]?.at ?? '',
      kind: filed.form.kind,
      practice,
      product: filed.form.product,
    })),
  );
  if (json) printJson({ cases });
  else
    printTable(
      ['case', 'status', 'filed', 'kind', 'practice', 'product'],
      cases.map((row) => Object.values(row).map((cell) => String(cell).replace(/\s/g, ' '))),
    );
}

export async function show(
  typed: string,
  { data, json, attachments: folder }: Reporting & { attachments?: string },
): Promise<void> {
  const { practice, filed, stored } = await withCase(data, typed, async (found) => ({
    ...found,
    stored: await found.store.filesOf(found.filed.caseNumber),
  }));
  const { caseNumber, bodyId, form, history, result } = filed;
  const files = stored.map((file, index) => ({
    ...file,
    name: `${caseNumber}-${index + 1}.${extensionOf(file.type)}`,
  }));
  if (folder) {
    await mkdir(folder, { recursive: true });
    for (const { name, bytes } of files) await writeFile(join(folder, name), bytes, { mode: 0o600 });
  }
  const attachments = files.map(({ name, type, bytes }) => ({ name, type, sizeBytes: bytes.length }));
  const report = { caseNumber, bodyId, practice, status: statusOf(filed), ...form, result, history, attachments };
  if (json) return printJson(report);
  for (const [name, value] of Object.entries(report)) {
    if (value !== undefined)
      print(`${name}: ${typeof value === 'object' ? JSON.stringify(value) : String(value).replaceAll('\n', '\n  ')}`);
  }
}

export async function update(
  typed: string,
  { data, json, due, ...change }: Reporting & Update & { due?: string },
): Promise<void> {
  if (due && !isDay(due)) throw new Error('--due must be a day written YYYY-MM-DD.');
  if (Object.keys(change).length === 0) throw new Error('Say what changes: --status, --stage or --note.');
  const report = await withCase(data, typed, async ({ store, filed: { caseNumber } }) => ({
    caseNumber,
    status: await updateCase(store, caseNumber, { ...change, dueDate: due }, Date.now()),
  }));
  if (json) printJson(report);
  else print(`${report.caseNumber} is ${report.status}.`);
}
