import { captureScreen, signIn, test } from '../support';
import { expectText, pressButton } from '../support/controls';

test('map', async ({ page }) => {
  await signIn(page);
  await pressButton(page, 'Plan route');
  await expectText(page, 'in a straight line');
  await captureScreen(page, 'map');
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
    await expectText(page, 'Open settings');
    await captureScreen(page, 'map-denied');
  });
});
