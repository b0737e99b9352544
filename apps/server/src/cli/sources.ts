import { Command } from 'commander';
import { loadRoster } from '../aggregator/roster.ts';
import { sourceStatuses } from '../services/source-statuses.ts';
import { openStore } from '../store/open-store.ts';
import { dataOption, jsonOption } from './options.ts';
import { printJson, printTable } from './output.ts';

export function sourcesCommand(): Command {
  return new Command('sources')
    .description("show each source's state")
    .addOption(dataOption())
    .addOption(jsonOption())
    .action(async (options: { data: string; json?: boolean }) => {
      const store = await openStore(options.data);
      const sources = await sourceStatuses(store, await loadRoster(options.data, process.env));
      await store.close();
      if (options.json) return printJson({ sources });
      printTable(
        ['source', 'records', 'newest', 'imported'],
        sources.map(({ id, records, newestAt, updatedAt }) => [id, records, newestAt ?? '-', updatedAt ?? 'never']),
      );
    });
}
