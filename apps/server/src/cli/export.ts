import { once } from 'node:events';
import { GUIDES_SOURCE_ID } from '@consumer-safety/core/content/vocabulary';
import { Command } from 'commander';
import { openExistingStore } from '../store/open-store.ts';
import { dataOption } from './options.ts';

export function exportCommand(): Command {
  return new Command('export')
    .description('write every record to standard output, in the content format')
    .addOption(dataOption())
    .action(async (options: { data: string }) => {
      const store = await openExistingStore(options.data);
      await store.forEach(async (item) => {
        // The guides come with the program, not with the data.
        if (item.sourceId === GUIDES_SOURCE_ID) return;
        if (!process.stdout.write(`${JSON.stringify(item)}\n`)) await once(process.stdout, 'drain');
      });
      await store.close();
    });
}
