import { openCustomer, openTab, pressButton } from './controls';

export const findButton = (page, name) => page.getByRole('button', { name }).first();

export const findChart = (page, name = /chart of /) => page.getByRole('img', { name });

export const chooseOption = (page, name) => page.getByRole('radio', { name, exact: true }).click();

/** Opens a report from the seller's Reports tab. */
export async function openReport(page, name) {
  await openTab(page, 'Reports');
  await pressButton(page, name);
}

export async function chooseSeller(page, name) {
  await pressButton(page, /^Seller: /);
  await chooseOption(page, name);
}

export async function openCustomerTab(page, customer, tabName) {
  await openCustomer(page, customer);
  await openTab(page, tabName);
}
