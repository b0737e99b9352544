// The command line from source, so that tests need no build.
import { run } from '../cli/run.ts';

await run(new URL('../../../../', import.meta.url));
