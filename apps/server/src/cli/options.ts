import { availableParallelism } from 'node:os';
import { InvalidArgumentError, Option } from 'commander';

export const dataOption = (): Option => new Option('--data <dir>', 'the folder that holds the data').default('data');

export const jsonOption = (): Option => new Option('--json', 'report as JSON');

export const hostOption = (): Option => new Option('--host <host>', 'the address to listen on').default('127.0.0.1');

export function portOption(fallback: number): Option {
  return new Option('--port <port>', 'the port; 0 takes a free one').default(fallback).argParser((text) => {
    if (!/^\d+$/.test(text) || Number(text) > 65_535) throw new InvalidArgumentError('It must be from 0 to 65535.');
    return Number(text);
  });
}

export function threadsOption(): Option {
  // Windows has no descriptor through which threads could share a socket.
  const most = process.platform === 'win32' ? 1 : 256;
  return new Option('--threads <count>', 'how many threads serve')
    .env('THREADS')
    .default(Math.min(availableParallelism(), most), 'one for each core')
    .argParser((text) => {
      if (!/^[1-9]\d*$/.test(text) || Number(text) > most)
        throw new InvalidArgumentError(`It must be from 1 to ${most}.`);
      return Number(text);
    });
}
