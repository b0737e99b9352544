import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Mode } from '@consumer-safety/core/api/health';
import { type ProductFactsFile, ProductFactsFileSchema } from '@consumer-safety/core/check/product-facts';
import * as v from 'valibot';
import { SAMPLE_PRODUCT_FACTS } from '../sample/product-facts.ts';

/** The operator's `productFacts.json` in the data folder. Without one, the demo has its sample and other modes none. */
export async function readProductFacts(dataDir: string, mode: Mode): Promise<ProductFactsFile> {
  const path = join(dataDir, 'productFacts.json');
  if (!existsSync(path)) return mode === 'demo' ? SAMPLE_PRODUCT_FACTS : {};
  try {
    return v.parse(
      ProductFactsFileSchema,
      JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path))),
    );
  } catch (cause) {
    throw new Error(
      `Cannot read ${path}: ${v.isValiError(cause) ? v.summarize(cause.issues) : (cause as Error).message}`,
      { cause },
    );
  }
}
