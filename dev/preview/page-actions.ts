import type { Locator, Page } from 'playwright-core';

/** A string must equal the whole accessibility label. */
type Label = string | RegExp;

export function getButton(page: Page, name: Label): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: Label): Promise<void> {
  return getButton(page, name).click();
}

/** Opens a main tab or a list of Jobs, whatever its badge adds to its label. */
export function openTab(page: Page, title: string): Promise<void> {
  return page.getByRole('tab', { name: new RegExp(`^${title}`) }).click();
}

export function fillField(page: Page, name: Label, text: string): Promise<void> {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** Returns the rows of the open list that have `labelPart` between two commas of their label. */
export function getRows(page: Page, labelPart: string): Locator {
  return page.getByRole('button', { name: `, ${labelPart}, ` });
}

/** Screens under the open one stay in the document, so hidden matches are ignored. */
export function waitForText(page: Page, text: string): Promise<void> {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

export async function setOffline(page: Page, isOffline: boolean): Promise<void> {
  await page.context().setOffline(isOffline);
  const banner = page
    .getByText(/^Offline\./)
    .filter({ visible: true })
    .first();
  await banner.waitFor({ state: isOffline ? 'visible' : 'hidden' });
}
