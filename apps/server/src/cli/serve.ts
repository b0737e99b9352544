import { fileURLToPath } from 'node:url';
import { Command, Option } from 'commander';
import { superviseAggregator } from '../aggregator/supervise.ts';
import { dataOption, hostOption, portOption, threadsOption } from './options.ts';
import { print } from './output.ts';

interface Options {
  data: string;
  demo?: boolean;
  live?: boolean;
  host: string;
  port: number;
  threads: number;
}

export function serveCommand(packageRoot: URL): Command {
  return new Command('serve')
    .description('serve the API and the web app')
    .option('--demo', 'use stand-ins, and an invented sample while the store is empty')
    .addOption(new Option('--live', "keep the store fresh from the publishers' services").conflicts('demo'))
    .addOption(portOption(8080))
    .addOption(hostOption())
    .addOption(threadsOption())
    .addOption(dataOption())
    .action(async (options: Options) => {
      const { startServer } = await import('../threads/start-server.ts');
      const mode = options.demo ? 'demo' : options.live ? 'live' : 'standard';
      const address = await startServer({
        dataDir: options.data,
        webDir: fileURLToPath(new URL('apps/mobile/dist', packageRoot)),
        mode,
        host: options.host,
        port: options.port,
        threads: options.threads,
        threadScript: new URL('dist/serve-thread.js', packageRoot),
      });
      print(`Consumer Safety Information (${mode} mode) is at ${address}/app/`);
      if (options.live) superviseAggregator(options.data);
    });
}
