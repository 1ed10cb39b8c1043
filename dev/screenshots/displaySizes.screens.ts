import { test } from '../../test/e2e/support/fixtures';
import { TOURS } from '../../test/e2e/support/tours';
import {
  PHONE_VIEWPORT,
  SMALL_PHONE_VIEWPORT,
  TABLET_VIEWPORT,
} from '../../test/e2e/support/viewports';
import { createDemoWorkspace } from '../data/demo/createDemoWorkspace';
import { captureScreen } from './captureScreen';
import { emulateFontScale } from './emulateFontScale';

const PORTRAIT_TABLET_VIEWPORT = { width: TABLET_VIEWPORT.height, height: TABLET_VIEWPORT.width };

const DISPLAYS = [
  { name: 'small', device: 'phone', viewport: SMALL_PHONE_VIEWPORT },
  { name: 'large-text', device: 'phone', viewport: PHONE_VIEWPORT, fontScale: 2 },
  { name: 'portrait', device: 'tablet', viewport: PORTRAIT_TABLET_VIEWPORT },
  { name: 'large-text', device: 'tablet', viewport: PORTRAIT_TABLET_VIEWPORT, fontScale: 2 },
];

for (const { name, device, viewport, fontScale } of DISPLAYS) {
  for (const [tourName, runTour] of Object.entries(TOURS)) {
    test(`${tourName} on a ${name} ${device}`, async ({ page }, { project }) => {
      test.skip(
        !project.name.startsWith(device),
        `This display belongs to the ${device} projects.`,
      );
      await page.setViewportSize(viewport);
      if (fontScale) await emulateFontScale(page, fontScale);
      const { workspace } = await createDemoWorkspace();
      await runTour({
        page,
        workspace,
        onScreen: screenName => captureScreen(page, `${name}/${screenName}`),
      });
    });
  }
}
