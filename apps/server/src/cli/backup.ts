import { backUp, moveToPostgres, restore } from '@consumer-safety/service/backup';
import type { Copyable } from '@consumer-safety/service/copy-tables';
import { Command } from 'commander';
import { dataOption, jsonOption } from './options.ts';
import { printJson, printTable } from './output.ts';

interface Options {
  data: string;
  json?: boolean;
}

function report(rows: Record<string, number>, { json }: Options): void {
  if (json) printJson({ rows });
  else printTable(['table', 'rows'], Object.entries(rows));
}

/** Adds `backup`, `restore` and `move`, for the content store or for an intake. `noun` is what their help calls it. */
export function addBackupCommands(parent: Command, noun: string, what: Copyable): void {
  const placeOf = ({ data }: Options) => ({ dataDir: data, env: process.env });
  const add = (name: string, description: string): Command => {
    const command = new Command(name).description(description).addOption(dataOption()).addOption(jsonOption());
    parent.addCommand(command);
    return command;
  };
  add('backup', `copy ${noun} into a folder, even while serving`)
    .argument('<folder>')
    .action(async (folder: string, options: Options) => report(await backUp(what, placeOf(options), folder), options));
  add('restore', `fill an empty database with ${noun} from a backup`)
    .argument('<folder>')
    .action(async (folder: string, options: Options) => report(await restore(what, folder, placeOf(options)), options));
  add('move', `move ${noun} from SQLite to the PostgreSQL database of DATABASE_URL`).action(async (options: Options) =>
    report(await moveToPostgres(what, placeOf(options)), options),
  );
}
