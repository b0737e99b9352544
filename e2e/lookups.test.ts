import { replayServer } from '@consumer-safety/connectors/testing/replay';
import { expect, test } from 'vitest';
import { LOOKUP_KEY, lookupServices } from '../apps/server/src/testing/lookup-services.ts';
import { start, tempDir } from '../apps/server/src/testing/processes.ts';
import { see } from './harness/person.ts';
import { browserSuite, recordRequests } from './harness/suite.ts';

const suite = browserSuite();

test("live mode shows a registry's own words, a sibling as such, and the credit for product facts", async () => {
  const services = await replayServer(
    lookupServices({
      kc: [
        { certNum: 'CB999R001-0001', certState: '반납' },
        { certNum: 'HU999001-24001A', certState: '적합' },
      ],
      products: { 4999999000015: { product_name: 'Rice snack' } },
    }),
  );
  const { url } = await start(['serve', '--live', '--data', tempDir()], {
    SOURCES: 'none',
    LOOKUPS: 'kr-safetykorea-kc,open-food-facts',
    SOURCE_URL: services.url,
    SAFETY_KOREA_KEY: LOOKUP_KEY,
  });
  const page = await suite.phone(url);
  const sent = recordRequests(page);

  await page.goto('/app/check?code=CB999R001-0001');
  await see(page, /^Expired$/);
  await see(page, '반납');
  await page.goto('/app/check?code=HU999001-24001');
  await see(page, 'Status unknown');
  await see(page, 'No record has exactly this number');
  await page.goto('/app/check?code=4999999000015');
  await see(page, 'Open Food Facts contributors (ODbL)');
  await see(page, 'View the source and its licence');
  expect(sent.filter((request) => /^http/.test(request) && !request.startsWith(url))).toEqual([]);
});
