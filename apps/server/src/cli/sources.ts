import type { SourceStatus } from '@consumer-safety/core/api/sources';
import { Command } from 'commander';
import { loadRoster } from '../aggregator/roster.ts';
import { sourceStatuses } from '../services/source-statuses.ts';
import { openStore } from '../store/open-store.ts';
import { dataOption, jsonOption } from './options.ts';
import { print, printJson, printTable } from './output.ts';

const toMinute = (instant: string | null | undefined): string | undefined =>
  instant ? `${instant.slice(0, 16)}Z` : undefined;

function stateOf({ sync, stale, updatedAt }: SourceStatus): string {
  if (!sync) return 'files only';
  const states = [
    sync.setup === 'off' && 'off',
    sync.setup === 'needs-keys' && 'needs keys',
    sync.failing && 'failing',
    stale && 'stale',
    sync.loading && 'loading',
  ];
  return states.filter(Boolean).join(', ') || (updatedAt ? 'fresh' : 'ready');
}

function remarksOn({ id, sync }: SourceStatus): string[] {
  if (!sync || sync.setup === 'off') return [];
  const { missingKeys, lastFailure: failure, refused } = sync;
  return [
    ...(missingKeys.length > 0 ? [`${id} lacks ${missingKeys.join(', ')}`] : []),
    ...(refused ? [`${id} refused ${refused.rows} of its last run's rows, as at ${refused.example}`] : []),
    ...(failure ? [`${id} last failed at ${toMinute(failure.at)} (${failure.kind}): ${failure.message}`] : []),
  ];
}

export function sourcesCommand(): Command {
  return new Command('sources')
    .description("show each source's state")
    .addOption(dataOption())
    .addOption(jsonOption())
    .action(async (options: { data: string; json?: boolean }) => {
      const roster = await loadRoster(options.data, process.env);
      const store = await openStore(options.data);
      const sources = await sourceStatuses(store, roster).finally(() => store.close());
      if (options.json) return printJson({ sources });
      printTable(
        ['source', 'state', 'records', 'newest', 'updated', 'next run'],
        sources.map((source) => [
          source.id,
          stateOf(source),
          source.records,
          source.newestAt ?? '-',
          toMinute(source.updatedAt) ?? 'never',
          toMinute(source.sync?.nextRunAt) ?? '-',
        ]),
      );
      const remarks = sources.flatMap(remarksOn);
      if (remarks.length > 0) print(`\n${remarks.join('\n')}`);
    });
}
