import {
  expect,
  expectText,
  goOffline,
  listFakeEvents,
  pressButton,
  SCENARIO_CUSTOMERS,
  signIn,
  test,
} from './support';

test.describe('without location permission', () => {
  test.use({ previewOptions: { location: { condition: 'denied' } } });

  test('acceptance check 10: the map shows a banner with a settings button', async ({ page }) => {
    await signIn(page);

    await pressButton(page, 'Plan route');
    await pressButton(page, 'Open settings');

    await expect(page.getByRole('button', { name: /^Pin: / }).first()).toBeVisible();
    expect(await listFakeEvents(page, 'openSettings')).toHaveLength(1);
  });
});

test('a route is planned offline and Directions opens the maps app', async ({ page }) => {
  await signIn(page);
  await goOffline(page);

  await pressButton(page, 'Plan route');
  await expectText(page, /stops · .* km in a straight line/);
  await pressButton(page, 'Directions');

  await expect(
    page.getByRole('button', { name: `${SCENARIO_CUSTOMERS.unplaced.name} Not placed` }),
  ).toBeVisible();
  expect((await listFakeEvents(page, 'openUrl'))[0].url).toMatch(/destination=43\.\d+,-3\.\d+$/);
});
