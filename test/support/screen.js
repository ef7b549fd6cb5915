/** Locators for what a user sees. Screens below the top one stay in the DOM, hidden from these. */

const buildNameFilter = (name) => ({ name, exact: typeof name === 'string' });

/** A string must equal the accessible name; pass a RegExp to match a part of it. */
export const getButton = (page, name) => page.getByRole('button', buildNameFilter(name));

export const getField = (page, name) => page.getByRole('textbox', buildNameFilter(name));

export const getText = (page, text) =>
  page
    .getByText(text)
    .and(page.locator(':not([aria-hidden="true"] *)'))
    .filter({ visible: true })
    .first();

export const openTab = (page, name) => page.getByRole('tab', { name }).click();

/** Sets the DateField or TimeField named `label` to `value` (`YYYY-MM-DD` or `HH:mm`). */
export const pickDateTime = async (page, label, value) => {
  await getButton(page, new RegExp(`^${label}:`)).click();
  await page.getByRole('dialog', { name: label }).locator('input').fill(value);
  await getButton(page, 'Done').click();
};

/** Presses the buttons with `names`, one after another. */
export const pressButtons = async (page, names) => {
  for (const name of names) await getButton(page, name).click();
};
