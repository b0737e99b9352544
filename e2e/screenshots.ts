// Redraws the README's picture from the demo: `npm run build && npx tsx e2e/screenshots.ts`.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PRACTICE_CODES } from '@consumer-safety/core/check/practice-codes';
import type { Page } from 'playwright-core';
import sharp from 'sharp';
import { serve } from '../bench/measure.ts';
import { launchBrowser, newPhone } from './harness/browser.ts';
import { enter, press, see } from './harness/person.ts';

const [WIDTH, HEIGHT, GAP, SCALE] = [390, 800, 20, 1.5];

const SCENES: { locale: string; dark?: boolean; act(page: Page): Promise<unknown> }[] = [
  { locale: 'ko-KR', act: (page) => page.getByRole('link').first().waitFor() },
  { locale: 'en-GB', act: (page) => page.goto(`/app/check?code=${PRACTICE_CODES.recalledToy}`) },
  {
    locale: 'en-GB',
    async act(page) {
      for (const name of [
        /^Want your money back/,
        /^I want to cancel/,
        /^Online, from/,
        /^All at once/,
        'Yesterday',
        'Next',
      ])
        await press(page, name);
      await enter(page, 'Product or service', 'Winter coat');
      await press(page, /^For me/);
      await see(page, /days left/);
    },
  },
  { locale: 'ko-KR', dark: true, act: (page) => page.goto('/app/search?q=분유') },
];

const data = mkdtempSync(join(tmpdir(), 'consumer-safety-screenshots-'));
const { url, server } = await serve(data, ['--demo']);
const browser = await launchBrowser();
try {
  const shots: Buffer[] = [];
  for (const { locale, dark, act } of SCENES) {
    const viewport = { width: WIDTH, height: HEIGHT };
    const colorScheme = dark ? 'dark' : 'light';
    const page = await newPhone(browser, url, { locale, colorScheme, viewport, deviceScaleFactor: SCALE });
    await page.goto('/');
    await press(page, /^(?:Skip|건너뛰기)$/);
    await page.getByRole('tablist').waitFor();
    await act(page);
    await page.mouse.move(0, 0);
    await page.waitForTimeout(2000);
    shots.push(await page.screenshot());
  }
  const [background, gap] = ['#E1E5EB', GAP * SCALE];
  const strip = await sharp(shots, { join: { across: shots.length, shim: gap, background } })
    .png()
    .toBuffer();
  await sharp(strip)
    .extend({ top: gap, bottom: gap, left: gap, right: gap, background })
    .png({ palette: true })
    .toFile('docs/screens.png');
} finally {
  await browser.close();
  server.kill();
  rmSync(data, { recursive: true, force: true, maxRetries: 5 });
}
