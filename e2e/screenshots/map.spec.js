import { captureScreen, pressButton, signIn, test } from '../support';

test('map', async ({ page }) => {
  await signIn(page);
  await pressButton(page, 'Plan route');
  await captureScreen(page, 'map', 'in a straight line');
  await pressButton(page, 'Choose stops');
  await captureScreen(page, 'map-choose-stops');
  await pressButton(page, 'None');
  await pressButton(page, 'Done');
  await captureScreen(page, 'map-empty');
});

test.describe('without location permission', () => {
  test.use({ previewOptions: { location: { condition: 'denied' } } });

  test('map', async ({ page }) => {
    await signIn(page);
    await pressButton(page, 'Plan route');
    await captureScreen(page, 'map-denied', 'Open settings');
  });
});
