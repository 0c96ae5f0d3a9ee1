import { createDemoRemark, expect, goOffline, openApp, test } from './support';

test('the phone clock starts on the fixed Monday morning', async ({ page }) => {
  await openApp(page);

  expect(await page.evaluate(() => new Date().toISOString())).toMatch(/^2027-01-11T09:4/);
});

test('going offline disconnects the page from the backend', async ({ page, backend }) => {
  await openApp(page);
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
