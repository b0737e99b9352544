import type { SourceStatus } from '@consumer-safety/core/api/sources';
import type { Metric } from '@consumer-safety/service/prometheus-text';

type Reading = (source: SourceStatus) => number | boolean | undefined;

const GAUGES: [name: string, help: string, read: Reading][] = [
  ['records', 'Records in the store.', ({ records }) => records],
  [
    'updated_timestamp_seconds',
    'When the source was last imported or synced.',
    ({ updatedAt }) => (updatedAt === null ? undefined : Date.parse(updatedAt) / 1000),
  ],
  ['stale', '1 while the source is overdue.', ({ stale }) => stale],
  ['failing', '1 while its last sync has failed.', ({ sync }) => sync?.failing],
];

export function sourceMetrics(sources: SourceStatus[]): Metric[] {
  return GAUGES.map(([name, help, read]) => ({
    name: `consumer_safety_source_${name}`,
    type: 'gauge',
    help,
    samples: sources.flatMap((source) => {
      const value = read(source);
      return value === undefined ? [] : { labels: { source: source.id }, value: Number(value) };
    }),
  }));
}
