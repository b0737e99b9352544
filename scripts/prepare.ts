import { execSync } from 'node:child_process';
import { relative } from 'node:path';

// npm runs `prepare` after an install in a checkout, before packing, and when another project installs this one from
// git, where it runs no `prepack`. The last two make a package, which needs the web app; the first should stay quick.
const startedHere = !relative(process.cwd(), process.env.INIT_CWD ?? '.').startsWith('..');
const makesPackage = ['pack', 'publish'].includes(process.env.npm_command ?? '') || !startedHere;

// Standard output is where `npm pack` prints the tarball's name.
execSync(makesPackage ? 'npm run build' : 'npm run build:cli', { stdio: ['ignore', 2, 2] });
