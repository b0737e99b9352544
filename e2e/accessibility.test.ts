import axe from 'axe-core';
import { expect, test } from 'vitest';
import { press, see } from './harness/person.ts';
import { browserSuite } from './harness/suite.ts';

const suite = browserSuite();

const PATHS =
  `/ search search?q=formula search?q=zxqvbnm recalls items/sample-domestic-1 items/sample-comparison-1 items/sample-comparison-2
  items/sample-case-1 items/guide-gym-contracts comparisons safety prevention cases check check?code=CB999R001-0001 chat products redress
  guide gym-refund deadline deadline?channel=door&received=2026-02-02
  redress/form redress/track letter requests bookmarks settings sources privacy move`.split(/\s+/);

test.each([
  ['light', 'ko-KR', '100%'],
  ['dark', 'en-GB', '200%'],
])('every screen passes axe, and nothing runs off a small phone: %s, %s, %s', async (colorScheme, locale, textSize) => {
  const page = await suite.phone(undefined, {
    colorScheme,
    locale,
    bypassCSP: true,
    viewport: { width: 320, height: 568 },
  });
  await page.goto('/');
  await press(page, /^(?:Skip|건너뛰기)$/);
  await press(page, /^(?:Settings|설정)$/, 'tab');
  await press(page, textSize, 'radio');
  await page.getByRole('radio', { name: textSize, checked: true }).waitFor();
  const problems = [];
  for (const path of PATHS) {
    await page.goto(`/app/${path.replace(/^\/$/, '')}`);
    await see(page, /\S/);
    await page.waitForLoadState('networkidle');
    await page.evaluate(axe.source);
    const { violations } = await page.evaluate(
      "axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'] })",
    );
    problems.push(...violations.map(({ id, nodes }) => `${path}: ${id} ${nodes[0].html.slice(0, 160)}`));
    if (await page.evaluate('document.body.scrollWidth > innerWidth')) problems.push(`${path}: too wide`);
  }
  expect(problems).toEqual([]);
});
