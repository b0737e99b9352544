// What a person does and sees. Screens beneath the top one stay in the page, so only what is visible counts.

export const seen = (page, text) => page.getByText(text).filter({ visible: true });
export const see = (page, text) => seen(page, text).first().waitFor();
export const control = (page, role, name) => page.getByRole(role, { name, exact: typeof name === 'string' }).first();
export const press = (page, name, role = 'button') => control(page, role, name).click();
export const field = (page, label) =>
  page.getByLabel(label, { exact: true }).and(page.locator('input, textarea')).filter({ visible: true }).first();

export async function enter(page, label, text) {
  await field(page, label).fill(text);
  await field(page, label).press('Enter');
}

export async function skipOnboarding(page) {
  await page.goto('/');
  await press(page, 'Skip');
  await see(page, 'Latest');
}

/** The texts of a list's rows, from the top. A recycling list does not keep them in that order in the page. */
export async function rows(page) {
  await page.getByRole('link').first().waitFor();
  // A list draws a few rows at a time.
  for (let before = 0; before !== (await page.getByRole('link').count()); ) {
    before = await page.getByRole('link').count();
    await page.waitForTimeout(300);
  }
  const found = await page
    .getByRole('link')
    .evaluateAll((links) => links.map((link) => [link.getBoundingClientRect().top, link.textContent]));
  return found.sort((a, b) => a[0] - b[0]).map(([, text]) => text);
}

export const PASSCODE = 'tulip-4821';

export async function fillRequest(page, changes = {}) {
  const values = {
    Seller: 'Pipwick Shop',
    'Product or service': 'Jogging stroller',
    'Purchase date': '어제',
    Amount: '3만 5천원',
    Description: 'The front wheel came off on the first day.',
    'Desired outcome': 'A full refund',
    'Your name': 'Test Applicant',
    'Phone or e-mail': '+82 10 0000 0000',
    ...changes,
  };
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
  await press(page, 'Online', 'radio');
}

export async function consentAndSubmit(page) {
  await field(page, 'Passcode').fill(PASSCODE);
  await field(page, 'Passcode again').fill(PASSCODE);
  for (const box of await page.getByRole('checkbox', { name: /\[Required\]/ }).all()) await box.click();
  await press(page, 'Submit');
}

export async function caseNumberOn(page) {
  return (
    await seen(page, /^[a-z]+(?:-[0-9A-Z]{4}){3}$/)
      .first()
      .innerText()
  ).trim();
}
