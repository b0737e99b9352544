import { CheckReplySchema, CheckRequestSchema } from '@consumer-safety/core/api/check';
import {
  localProductFacts,
  type ProductFactsFile,
  ProductFactsFileSchema,
} from '@consumer-safety/core/check/product-facts';
import { readCode } from '@consumer-safety/core/check/read-code';
import type { Api } from '@consumer-safety/service/api';
import { badParameter } from '@consumer-safety/service/bad-parameter';
import { PreparedReplies } from '@consumer-safety/service/prepared-replies';
import { type CheckServices, check } from '../services/check.ts';
import type { Content } from '../services/content.ts';

const PREPARED_BYTES = 32 * 1024 * 1024;

export function addCheckRoutes(
  api: Api,
  content: () => Promise<Content>,
  { factsFile, ...rest }: CheckServices & { factsFile: ProductFactsFile },
): void {
  const services = { ...rest, facts: [localProductFacts(factsFile), ...rest.facts] };
  const prepared = new PreparedReplies(PREPARED_BYTES);

  api.route(
    {
      path: '/check',
      summary: 'Recalls, certification and facts for a code or a name',
      query: CheckRequestSchema,
      reply: CheckReplySchema,
    },
    async ({ query }) => {
      const code = readCode(query.code);
      if (code.kind === 'vehicle') throw badParameter('code', 'a plate or VIN can be looked up only at www.car.go.kr');
      if (code.kind === 'nothing')
        throw badParameter('code', 'must be a barcode, a certificate number or a product name');
      return check((await content()).store, code, services);
    },
  );

  api.route(
    { path: '/product-facts', summary: 'Product facts by barcode', reply: ProductFactsFileSchema },
    ({ reply }) => prepared.serve(reply, 'facts', async () => factsFile),
  );
}
