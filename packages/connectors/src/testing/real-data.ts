import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** The publishers' real files lie beside the checkout. Tests on them skip where they are absent. */
export const shared = (path) => fileURLToPath(new URL(`../../../../../shared/${path}`, import.meta.url));

export const NO_REAL_DATA = !existsSync(shared('data/import'));
