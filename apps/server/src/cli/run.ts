import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import manifest from '../../../../package.json' with { type: 'json' };
import { COPYABLE_CONTENT } from '../store/copyable.ts';
import { addBackupCommands } from './backup.ts';
import { exportCommand } from './export.ts';
import { importCommand } from './import.ts';
import { intakeCommand } from './intake.ts';
import { printProblem } from './output.ts';
import { serveCommand } from './serve.ts';
import { snapshotCommand } from './snapshot.ts';
import { sourcesCommand } from './sources.ts';
import { syncCommand } from './sync.ts';

/** `packageRoot` is the checkout or the installed package. */
export async function run(packageRoot: URL): Promise<void> {
  process.stdout.on('error', (error: NodeJS.ErrnoException) => {
    const readerLeft = error.code === 'EPIPE';
    if (!readerLeft) printProblem(`Cannot write the output: ${error.message}`);
    process.exit(readerLeft ? 0 : 1);
  });

  const program = new Command('consumer-safety')
    .description(manifest.description)
    .version(manifest.version)
    .addCommand(serveCommand(packageRoot))
    .addCommand(importCommand())
    .addCommand(exportCommand())
    .addCommand(syncCommand())
    .addCommand(sourcesCommand())
    .addCommand(intakeCommand())
    .addCommand(snapshotCommand(fileURLToPath(new URL('apps/mobile/snapshot', packageRoot))));
  addBackupCommands(program, 'the content', COPYABLE_CONTENT);
  try {
    await program.parseAsync();
  } catch (error) {
    printProblem((error as Error).message);
    process.exitCode = 1;
  }
}
