import { createDemoRemark, expect, goOffline, SCENARIO_CUSTOMERS, signIn, test } from './support';

test('signing in shows the demo route on the fixed Monday', async ({ page }) => {
  await signIn(page);

  await expect(page.getByText(SCENARIO_CUSTOMERS.nearLimit.name)).toBeVisible();
});

test('going offline disconnects the page from the backend', async ({ page, backend }) => {
  await page.goto('/');
  await goOffline(page);

  await expect(page.evaluate((url) => fetch(url), `${backend.apiUrl}/health`)).rejects.toThrow(
    'Failed to fetch',
  );
});

for (const ordinal of ['first', 'second']) {
  test(`the ${ordinal} of two tests sees only its own upload`, async ({ api, backend }) => {
    await api.upload({ remarks: [createDemoRemark({ text: ordinal })] });
    await backend.runExchange();

    const { tables } = await api.download();
    expect(tables.remarks.map(({ text }) => text)).toEqual([ordinal]);
    await expect
      .poll(() => backend.erp.listReceivedDocuments().map(({ data }) => data.text))
      .toEqual([ordinal]);
  });
}
