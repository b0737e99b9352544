import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { extensionOf } from '@consumer-safety/core/redress/attachment';
import { BODIES, GENERAL_BODY_ID } from '@consumer-safety/core/redress/bodies';
import { readCaseNumber } from '@consumer-safety/core/redress/case-number';
import { CASE_STATUSES, STAGES } from '@consumer-safety/core/redress/case-status';
import { isDay } from '@consumer-safety/core/values/day';
import type { Case, CaseStore } from '@consumer-safety/intake/case-store';
import { statusOf, type Update, updateCase } from '@consumer-safety/intake/casework';
import { hasCaseStore, openCaseStore, openIntake } from '@consumer-safety/intake/open-intake';
import { COPYABLE_INTAKE } from '@consumer-safety/intake/schema';
import { Command, Option } from 'commander';
import { addBackupCommands } from './backup.ts';
import { listen } from './listen.ts';
import { dataOption, hostOption, jsonOption, portOption } from './options.ts';
import { print, printJson, printTable } from './output.ts';

interface Reporting {
  data: string;
  json?: boolean;
}

const BODY_IDS = BODIES.map(({ id }) => id);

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

async function list({ data, json }: Reporting): Promise<void> {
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

async function show(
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

async function update(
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

async function conform(url: string, { body }: { body: string }): Promise<void> {
  const { conformanceChecks } = await import('@consumer-safety/intake/conformance');
  for (const [name, check] of Object.entries(conformanceChecks(url, body))) {
    await check().then(
      () => print(`ok      ${name}`),
      (error: Error) => {
        print(`FAILED  ${name}\n${error.message}`);
        process.exitCode = 1;
      },
    );
  }
}

export function intakeCommand(): Command {
  const intake = new Command('intake').description("run a redress body's intake, and work on its cases");
  const bodyOption = (): Option =>
    new Option('--body <id>', 'the body that it answers for').choices(BODY_IDS).default(GENERAL_BODY_ID);
  const sub = (usage: string, description: string): Command =>
    intake.command(usage).description(description).addOption(dataOption());

  sub('serve', 'take requests')
    .addOption(bodyOption())
    .addOption(portOption(8081))
    .addOption(hostOption())
    .action(async (options: { data: string; body: string; host: string; port: number }) => {
      const app = await openIntake(options.data, [options.body], false, process.env);
      print(`The intake for ${options.body} is at ${await listen(app, options)}`);
    });
  sub('list', 'list the cases').addOption(jsonOption()).action(list);
  sub('show <case>', 'show one case')
    .option('--attachments <dir>', 'write its files into this folder')
    .addOption(jsonOption())
    .action(show);
  sub('update <case>', 'move a case forward')
    .addOption(new Option('--status <status>').choices(CASE_STATUSES))
    .addOption(new Option('--stage <stage>').choices(STAGES))
    .option('--due <day>', 'when an answer or the documents are due')
    .option('--note <text>', 'shown on the timeline')
    .option('--result <text>', 'shown once the case has ended')
    .addOption(jsonOption())
    .action(update);
  sub('conform <url>', 'test an implementation of the exchange; this files test cases there')
    .addOption(bodyOption())
    .action(conform);
  addBackupCommands(intake, 'the cases', COPYABLE_INTAKE);
  // Whatever these commands write holds personal data, so it is for its owner alone.
  return intake.hook('preAction', () => void process.umask(0o077));
}
