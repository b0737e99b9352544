import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Command } from 'commander';
import { loadRoster } from '../aggregator/roster.ts';
import { readProductFacts } from '../services/product-facts.ts';
import { wholeIndex } from '../services/recall-changes.ts';
import { snapshotOf } from '../services/snapshot.ts';
import { openExistingStore } from '../store/open-store.ts';
import { dataOption, jsonOption } from './options.ts';
import { print, printJson } from './output.ts';

export function snapshotCommand(defaultOut: string): Command {
  return new Command('snapshot')
    .description("write the app's bundled data: its first cache, the recall index and the product facts")
    .option('--out <dir>', 'where to write them', defaultOut)
    .addOption(dataOption())
    .addOption(jsonOption())
    .action(async (options: { out: string; data: string; json?: boolean }) => {
      const store = await openExistingStore(options.data);
      const pages = [];
      for await (const page of wholeIndex(store, await loadRoster(options.data, process.env))) pages.push(page);
      const cache = { ...(await snapshotOf(store)), takenAt: Date.now() };
      await store.close();
      const recalls = pages.reduce((sum, page) => sum + (page.recalls.id?.length ?? 0), 0);
      if (recalls === 0) throw new Error(`The store in ${options.data} has no recalls to bundle. Import first.`);
      const facts = await readProductFacts(options.data, 'standard');

      await mkdir(options.out, { recursive: true });
      await writeFile(join(options.out, 'cache.json'), JSON.stringify(cache));
      // Each page stays a text until it is needed, so that loading the bundle does not parse the whole index.
      await writeFile(
        join(options.out, 'recall-index.json'),
        JSON.stringify(pages.map((page) => JSON.stringify(page))),
      );
      await writeFile(join(options.out, 'productFacts.json'), JSON.stringify(facts));

      const report = { out: options.out, items: cache.items.length, recalls, products: Object.keys(facts).length };
      if (options.json) printJson(report);
      else
        print(
          `Wrote ${report.items} items, ${recalls} indexed recalls and ${report.products} products to ${options.out}`,
        );
    });
}
