import { getTextArea, setCode, typeCode } from './support/code';
import {
  captureSceneCenter,
  dragFingers,
  getPixelShare,
  getSceneView,
  openPreview,
  waitForFrames,
} from './support/preview';
import { createProject, getProjectCard } from './support/projects';
import { getWebGlUsage } from './support/restrictWebGl';
import { expect, tapButton, test } from './support/test';
import { createFunction, getFileTab } from './support/workspace';

const RED_CUBE = 'fill -2 0 -2 2 4 2 red_concrete\n';
/** three.js keeps four placeholder textures and three framebuffers until their context is destroyed. */
const RENDERER_OBJECT_COUNT = 7;

const isRed = (red, green, blue) => red > 2.5 * Math.max(green, blue);
const isStoneGray = (...channels) =>
  Math.max(...channels) < 185 && Math.max(...channels) - Math.min(...channels) < 30;
const isWhite = (red, green, blue) => red > 195 && green > 225 && blue > 225;
const isOutlineAmber = (red, green, blue) => red > 230 && green > 175 && blue < 120;

function expectPixelShare(page, isMatch) {
  return expect.poll(async () => getPixelShare(await captureSceneCenter(page), isMatch));
}

async function previewCode(page, mainText, otherFunctions = {}) {
  await createProject(page);
  for (const [name, text] of Object.entries(otherFunctions)) {
    await createFunction(page, name);
    await expect(getTextArea(page)).toHaveAccessibleName(name);
    await setCode(page, text);
    await getFileTab(page, 'main').tap();
  }
  await expect(getTextArea(page)).toHaveAccessibleName('main');
  await setCode(page, mainText);
  await openPreview(page);
}

async function previewRedCube(page) {
  await previewCode(page, RED_CUBE);
  await expectPixelShare(page, isRed).toBeGreaterThan(0.3);
}

test('acceptance 7: the preview shows stone through the glass of a called function', async ({ page }) => {
  await previewCode(page, 'fill -2 0 -2 2 0 2 stone\nfunction case\n', {
    case: 'fill -3 0 -3 3 1 3 glass keep',
  });
  await expect(page.getByText('98 blocks · 7 × 2 × 7')).toBeVisible();
  await expectPixelShare(page, isWhite).toBeGreaterThan(0.01);
  // Glass covers the stone on every visible side.
  await expectPixelShare(page, isStoneGray).toBeGreaterThan(0.15);
});

test('a tapped block leads to the function that placed it', async ({ page }) => {
  await previewCode(page, 'function cube', { cube: `# A cube\n${RED_CUBE}` });
  await expectPixelShare(page, isRed).toBeGreaterThan(0.3);
  await getSceneView(page).tap();
  await page.getByRole('group', { name: 'Selection' }).getByRole('button', { name: 'cube, line 2' }).tap();
  await expect(getTextArea(page)).toHaveAccessibleName('cube');
});

test.describe('on its own screen', () => {
  test('a step shows the scene as that command left it', async ({ page }) => {
    await previewCode(page, `${RED_CUBE}fill -2 0 -2 2 4 2 stone\n`);
    await expectPixelShare(page, isStoneGray).toBeGreaterThan(0.3);
    await tapButton(page, 'Next command');
    await expectPixelShare(page, isRed).toBeGreaterThan(0.3);
  });

  test('playback runs ticks until a scheduled function has run', async ({ page }) => {
    await previewCode(page, 'schedule delay add later 5', { later: 'say Done' });
    await tapButton(page, 'Play');
    await expect(page.getByRole('log', { name: 'Chat' })).toContainText('Done');
    await expect(page.getByRole('button', { name: 'Play', exact: true })).toBeVisible();
  });

  test('the layer slider cuts the build open', async ({ page }) => {
    await previewCode(page, 'fill -4 0 -4 4 1 4 stone\nfill -3 0 -3 3 0 3 red_concrete\n');
    await page.getByRole('switch', { name: 'Layers' }).tap();
    await tapButton(page, 'One layer down');
    await expectPixelShare(page, isRed).toBeGreaterThan(0.1);
  });

  test('a drag orbits to the far side of the build', async ({ page }) => {
    await previewCode(page, 'fill -3 0 -2 3 5 2 stone\nfill -2 0 -2 2 4 -2 red_concrete\n');
    await expectPixelShare(page, isStoneGray).toBeGreaterThan(0.3);
    await dragFingers(page, [[170, -170]]);
    await expectPixelShare(page, isRed).toBeGreaterThan(0.1);
  });

  test('a pinch zooms in', async ({ page }) => {
    await previewRedCube(page);
    await dragFingers(page, [
      [-20, -170],
      [20, 170],
    ]);
    await expectPixelShare(page, isRed).toBeGreaterThan(0.95);
  });

  test('a button zooms in without a pinch', async ({ page }) => {
    await previewRedCube(page);
    const initialShare = getPixelShare(await captureSceneCenter(page), isRed);
    await page.getByRole('switch', { name: 'Camera' }).tap();
    await tapButton(page, 'Zoom in');
    await expectPixelShare(page, isRed).toBeGreaterThan(initialShare + 0.05);
  });

  test('an unsupported command is listed with its line', async ({ page }) => {
    await previewCode(page, `${RED_CUBE}camerashake stop @a`);
    await tapButton(page, '1 warning');
    await expect(
      page.getByRole('dialog').getByRole('button', { name: /camerashake.*main, line 2/ }),
    ).toBeVisible();
  });

  test('a chosen backdrop replaces the sky and the ground', async ({ page }) => {
    await previewCode(page, '');
    await tapButton(page, 'Backdrop and character');
    await page.getByRole('radio', { name: 'Snow' }).tap();
    await tapButton(page.getByRole('dialog'), 'Close');
    await expectPixelShare(page, isWhite).toBeGreaterThan(0.5);
  });

  test('an idle preview draws no frames', async ({ page }) => {
    await previewRedCube(page);
    await expect(async () => {
      const { drawCallCount } = await getWebGlUsage(page);
      await waitForFrames(page, 30);
      expect(await getWebGlUsage(page)).toMatchObject({ drawCallCount });
    }).toPass();
  });

  test('a preview in the background draws no frames', async ({ page }) => {
    await previewRedCube(page);
    await page.evaluate(() => Object.defineProperty(document, 'visibilityState', { value: 'hidden' }));
    const { drawCallCount } = await getWebGlUsage(page);
    await dragFingers(page, [[0, 60]]);
    await waitForFrames(page, 2);
    expect(await getWebGlUsage(page)).toMatchObject({ drawCallCount });
  });

  test('closing the preview frees its GL objects', async ({ page }) => {
    await previewRedCube(page);
    await tapButton(page, 'Back');
    await expect(getSceneView(page)).toBeHidden();
    const { liveObjectCount, contextCount } = await getWebGlUsage(page);
    expect(liveObjectCount).toBe(contextCount * RENDERER_OBJECT_COUNT);
  });

  test('the project card shows the last preview', async ({ page }) => {
    await previewRedCube(page);
    await tapButton(page, 'Back');
    await tapButton(page, 'Back');
    await expect
      .poll(async () => getPixelShare(await getProjectCard(page).screenshot(), isRed))
      .toBeGreaterThan(0.04);
  });

  test('a failure to start GL offers another try', async ({ page }) => {
    await page.evaluate(() => Object.assign(HTMLCanvasElement.prototype, { getContext: () => null }));
    await createProject(page);
    await tapButton(page, 'Preview');
    await expect(page.getByRole('heading', { name: 'The 3D view could not start' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  });
});

test.describe('beside the code', { tag: '@tablet' }, () => {
  test('the camera stays put across an edit', async ({ page }) => {
    await previewRedCube(page);
    await dragFingers(page, [[0, 60]]);
    await waitForFrames(page, 2);
    const sceneBeforeEdit = await captureSceneCenter(page);
    await typeCode(page, 'setblock 0 40 0 glass\n');
    await expect(page.getByText('126 blocks')).toBeVisible();
    await waitForFrames(page, 30);
    await expectPixelShare(page, isRed).toBe(getPixelShare(sceneBeforeEdit, isRed));
  });

  test('the fill under the caret is outlined', async ({ page }) => {
    await previewRedCube(page);
    await getTextArea(page).press('Control+Home');
    await expectPixelShare(page, isOutlineAmber).toBeGreaterThan(0.005);
  });
});
