import { createBox } from '../../../../src/core/geometry/box';
import { frameBoxes } from '../../../../src/features/preview/camera/frameBoxes';
import {
  DEFAULT_CAMERA,
  getBoxCorners,
  getRay,
  panCamera,
  projectPosition,
  rotateCamera,
  zoomCamera,
} from '../../../../src/features/preview/camera/orbitCamera';

const viewport = { width: 400, height: 800 };
const matchPoint = (x: number, y: number) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

it('projects the target to the center of the viewport', () => {
  expect(projectPosition(DEFAULT_CAMERA, viewport, DEFAULT_CAMERA.target)).toEqual(matchPoint(200, 400));
});

it('shows east on the right when facing north', () => {
  const camera = { target: { x: 0, y: 0, z: 0 }, yaw: 0, pitch: 0, span: 10 };
  expect(projectPosition(camera, viewport, { x: 1, y: 0, z: 0 })).toEqual(matchPoint(240, 400));
});

it('moves the scene by the pan offset', () => {
  const camera = panCamera(DEFAULT_CAMERA, viewport, { x: 30, y: -20 });
  expect(projectPosition(camera, viewport, DEFAULT_CAMERA.target)).toEqual(matchPoint(230, 380));
});

it('keeps the focal point fixed during a zoom', () => {
  const focalPoint = { x: 50, y: 120 };
  const position = getRay(DEFAULT_CAMERA, viewport, focalPoint).origin;
  const camera = zoomCamera(DEFAULT_CAMERA, viewport, 2, focalPoint);
  expect(projectPosition(camera, viewport, position)).toEqual(matchPoint(50, 120));
});

it('limits the zoom to a span of three blocks', () => {
  expect(zoomCamera(DEFAULT_CAMERA, viewport, 1000, { x: 0, y: 0 }).span).toBe(3);
});

it('limits the pitch to the top view', () => {
  expect(rotateCamera(DEFAULT_CAMERA, { x: 0, y: 5000 }).pitch).toBe(Math.PI / 2);
});

it('frames a tower between the insets', () => {
  const tower = createBox({ x: 100, y: 0, z: 100 }, { x: 103, y: 90, z: 103 });
  const camera = frameBoxes(DEFAULT_CAMERA, viewport, [tower], { top: 100, bottom: 200 });
  const screenYs = getBoxCorners(tower).map((corner) => projectPosition(camera, viewport, corner).y);
  expect([Math.min(...screenYs), Math.max(...screenYs)]).toEqual([expect.closeTo(115), expect.closeTo(585)]);
});
