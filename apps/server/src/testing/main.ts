// The command line from source, so that tests need no build.
import { run } from '../cli/run.ts';

// Node 20 does not pass the TypeScript loader on to threads. The browser tests serve on several from the build.
process.env.THREADS = '1';

await run(new URL('../../../../', import.meta.url));
