import { Command } from 'commander';
import { listen } from './listen.ts';
import { dataOption, hostOption, portOption } from './options.ts';
import { print } from './output.ts';

interface Options {
  data: string;
  demo?: boolean;
  host: string;
  port: number;
}

export function serveCommand(webDir: string): Command {
  return new Command('serve')
    .description('serve the API and the web app')
    .option('--demo', 'use stand-ins, and an invented sample while the store is empty')
    .addOption(portOption(8080))
    .addOption(hostOption())
    .addOption(dataOption())
    .action(async (options: Options) => {
      const { createServer } = await import('../server.ts');
      const mode = options.demo ? 'demo' : 'standard';
      const app = await createServer({ dataDir: options.data, webDir, mode, env: process.env, now: Date.now });
      print(`Consumer Safety Information (${mode} mode) is at ${await listen(app, options)}/app/`);
    });
}
