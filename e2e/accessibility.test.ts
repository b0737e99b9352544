import axe from 'axe-core';
import { expect, test } from 'vitest';
import { setOffline } from './harness/browser.ts';
import { consentAndSubmit, enter, field, fillRequest, press, see } from './harness/person.ts';
import { SCREEN_PATHS } from './harness/screens.ts';
import { browserSuite } from './harness/suite.ts';

const suite = browserSuite();

async function smallPhone(colorScheme, locale, textSize) {
  const page = await suite.phone(undefined, {
    colorScheme,
    locale,
    bypassCSP: true,
    viewport: { width: 320, height: 568 },
  });
  await page.goto('/');
  await see(page, /^(?:Skip|건너뛰기)$/);
  expect(await problemsOn(page, 'onboarding')).toEqual([]);
  await press(page, /^(?:Skip|건너뛰기)$/);
  await press(page, /^(?:Settings|설정)$/, 'tab');
  await press(page, textSize, 'radio');
  await page.getByRole('radio', { name: textSize, checked: true }).waitFor();
  return page;
}

async function axeProblems(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(
    "axe.run({ runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'] })",
  );
  return violations.map(({ id, nodes }) => `${id} ${nodes[0].html.slice(0, 160)}`);
}

/** Texts that run off the side of the screen, unless they are in a strip that scrolls sideways. */
function textsOffScreen() {
  const scrolls = (node) => node && (getComputedStyle(node).overflowX === 'auto' || scrolls(node.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((text) => text.checkVisibility({ visibilityProperty: true }) && !scrolls(text))
    .filter((text) => text.getBoundingClientRect().right > innerWidth + 1)
    .map((text) => `off screen: ${text.textContent.slice(0, 40)}`);
}

function watchFocus() {
  const controls =
    'input, textarea, a[href], button, [role=button], [role=link], [role=radio], [role=checkbox], [role=tab]';
  const reachable = document.querySelector('[aria-modal=true]') ?? document;
  const usable = [...reachable.querySelectorAll(controls)].filter(
    (control) =>
      control.checkVisibility({ visibilityProperty: true }) &&
      !control.closest('[aria-hidden=true], [aria-disabled=true], [disabled]'),
  );
  window.unreached = new Set(usable);
  window.focusProblems = [];
  addEventListener('focusin', ({ target }) => {
    unreached.delete(target);
    const name = target.ariaLabel ?? target.textContent.slice(0, 40);
    if (target.closest('[aria-hidden=true]')) focusProblems.push(`focus on something hidden: ${name}`);
    if (getComputedStyle(target).outlineStyle === 'none') focusProblems.push(`focus is not shown: ${name}`);
  });
  return usable.length;
}

/** Presses Tab until every control has had the focus. */
async function keyboardProblems(page) {
  const controls = await page.evaluate(watchFocus);
  for (let presses = 0; presses < 3 * controls + 60 && (await page.evaluate('unreached.size')) > 0; presses += 5) {
    await Promise.all(Array.from({ length: 5 }, () => page.keyboard.press('Tab')));
  }
  return page.evaluate(() => [
    ...focusProblems,
    ...[...unreached]
      .filter(({ isConnected }) => isConnected)
      .map((control) => `out of reach: ${control.ariaLabel ?? control.textContent.slice(0, 40)}`),
  ]);
}

async function problemsOn(page, name) {
  await page.waitForFunction(() =>
    [...document.querySelectorAll('[role=progressbar]')].every(
      (bar) => !bar.checkVisibility({ visibilityProperty: true }),
    ),
  );
  const found = [
    ...(await axeProblems(page)),
    ...(await page.evaluate(textsOffScreen)),
    ...(await keyboardProblems(page)),
  ];
  return found.map((problem) => `${name}: ${problem}`);
}

test.each([
  ['light', 'ko-KR', '100%'],
  ['dark', 'en-GB', '200%'],
])(
  'every screen passes axe, fits a small phone and can be reached by keyboard: %s, %s, %s',
  async (scheme, locale, size) => {
    const page = await smallPhone(scheme, locale, size);
    const problems = [];
    expect(SCREEN_PATHS.filter((path) => path.includes('/:'))).toEqual([]);
    for (const path of SCREEN_PATHS) {
      await page.goto(`/app/${path}`);
      await see(page, /\S/);
      problems.push(...(await problemsOn(page, `/${path}`)));
    }
    expect(problems).toEqual([]);
  },
);

test.each(['light', 'dark'])('so do the screens that only use reaches, at twice the text size: %s', async (scheme) => {
  const page = await smallPhone(scheme, 'en-GB', '200%');
  const problems = [];
  async function examine(text) {
    await see(page, text);
    problems.push(...(await problemsOn(page, text)));
  }

  await page.goto('/app/chat');
  await enter(page, 'Type your question', 'recall on baby formula');
  await examine('These notices match');

  await page.goto('/app/products');
  await press(page, 'Add a product');
  await page.getByRole('dialog').waitFor();
  await field(page, 'Brand and product name').fill('Pipwick jogging stroller');
  await examine('Brand and product name');
  await press(page, 'Save');
  await examine('Search all recalls online');

  await page.goto('/app/redress/form');
  await fillRequest(page, { Description: 'Too short' });
  await consentAndSubmit(page);
  await examine('must have 20 to 4,000 characters');
  await field(page, 'Description').fill('The front wheel came off on the first day.');
  await setOffline(page, true);
  await press(page, 'Submit');
  await examine(/^Queued$/);
  await setOffline(page, false);
  await examine(/^Submitted$/);
  await page.goto('/app/requests');
  await examine('Jogging stroller');
  expect(problems).toEqual([]);
});

test('a keyboard alone gets through onboarding, a tab, a choice and a dialog', async () => {
  const page = await suite.phone();
  async function use(role, name, key) {
    const control = page.getByRole(role, { name }).first();
    await control.waitFor();
    for (let presses = 0; presses < 80; presses++) {
      if (await control.evaluate((element) => element === document.activeElement)) return page.keyboard.press(key);
      await page.keyboard.press('Tab');
    }
    throw new Error(`Tab never reached ${name}`);
  }
  await page.goto('/');
  await use('button', 'Skip', 'Enter');
  await use('button', 'My products', 'Enter');
  await use('button', 'Add a product', 'Space');
  await page.getByRole('dialog').waitFor();
  await page.keyboard.press('Escape');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await use('button', 'Back', 'Enter');
  await use('tab', 'Settings', 'Space');
  await use('radio', '200%', 'Space');
  await page.getByRole('radio', { name: '200%', checked: true }).waitFor();
});
