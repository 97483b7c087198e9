import { AxeBuilder } from '@axe-core/playwright';

import { FAKE_CAMERA_OPTIONS, writeFakeCameraVideo } from './support/fake-camera';
import { createTestUser, expect, test } from './support/fixtures';
import { visitEveryScreen } from './support/screen-tour';

test.use({ ...FAKE_CAMERA_OPTIONS, contextOptions: { reducedMotion: 'reduce' } });
test.beforeAll(writeFakeCameraVideo);

test('axe finds nothing serious on any screen', async ({ page }) => {
  test.slow();
  const findings: string[] = [];

  await visitEveryScreen(page, await createTestUser(), async (screenName) => {
    // Text in a sheet that is still fading has too little contrast.
    await page.evaluate(() =>
      document
        .getAnimations()
        .filter((animation) => animation.effect?.getTiming().iterations === 1)
        .forEach((animation) => animation.finish()),
    );
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    for (const { id, impact, nodes } of violations) {
      if (impact === 'serious' || impact === 'critical')
        findings.push(`${screenName}: ${id}: ${nodes[0].html}`);
    }
  });

  expect(findings).toEqual([]);
});
