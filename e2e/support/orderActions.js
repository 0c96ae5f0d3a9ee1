export const getButton = (page, name) => page.getByRole('button', { name, exact: true });

export const getQuantityField = (page, product) =>
  page.getByRole('textbox', { name: `Quantity of ${product.name}` });

export const getCustomerCard = (page, customer) =>
  page.getByRole('button', { name: customer.name }).filter({ hasText: customer.code });

/** Opens a customer of today's route. */
export async function openRouteCustomer(page, customer) {
  await page.getByRole('searchbox').fill(customer.code);
  await getCustomerCard(page, customer).click();
}

export async function startOrder(page, customer) {
  await openRouteCustomer(page, customer);
  await getButton(page, 'New order').click();
}

/** Adds one unit of each of `products` through the editor's product search. */
export async function addProducts(page, products) {
  await getButton(page, 'Add products').click();
  for (const product of products) {
    await page.getByRole('searchbox', { name: 'Search products' }).fill(product.code);
    await getButton(page, `Add ${product.name}`).click();
  }
  await getButton(page, 'Done').click();
}

export async function chooseLineOption(page, product, option) {
  await getButton(page, `Options for ${product.name}`).click();
  await page.getByRole('dialog').getByRole('button', { name: option }).click();
}

export async function openCatalogueProduct(page, product) {
  await page.getByRole('searchbox', { name: 'Search products' }).fill(product.code);
  await page.getByRole('button', { name: product.name }).click();
}
