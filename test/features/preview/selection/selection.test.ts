import { meshWorld } from '../../../../src/core/mesh';
import { runTaskSync } from '../../../../src/core/scheduler';
import { pickTarget, resolveSelection } from '../../../../src/features/preview/selection/selection';
import { buildContent } from '../buildContent';

const downwardRay = { origin: { x: 3.5, y: 0, z: 0.5 }, direction: { x: 0, y: -1, z: 0 } };

function selectFromAbove(lines: string[], maxY?: number) {
  const content = buildContent(lines, maxY);
  const target = pickTarget(content, downwardRay);
  return target && resolveSelection(content, target);
}

it('selects the nearest block', () => {
  expect(selectFromAbove(['fill 3 0 0 3 5 0 stone'])?.box.min).toEqual({ x: 3, y: 5, z: 0 });
});

it('reports the line that placed the block last', () => {
  expect(selectFromAbove(['setblock 3 0 0 stone', '', 'setblock 3 0 0 glass'])).toMatchObject({
    step: { line: 3 },
  });
});

it('ignores blocks beyond the quad limit', () => {
  const content = buildContent(['setblock 3 0 0 stone']);
  const mesh = runTaskSync(meshWorld(content.result.world, { maxQuadCount: 0 }));
  expect(pickTarget({ ...content, mesh }, downwardRay)).toBeUndefined();
});

it('ignores blocks above the layer cut', () => {
  expect(selectFromAbove(['fill 3 0 0 3 5 0 stone'], 2)?.box.min).toEqual({ x: 3, y: 2, z: 0 });
});

it('selects an entity in front of a block', () => {
  expect(selectFromAbove(['setblock 3 0 0 stone', 'summon pig 3 1 0'])).toMatchObject({
    entity: { type: 'pig' },
  });
});

it('lists the contents of a chest', () => {
  const selection = selectFromAbove([
    'setblock 3 0 0 chest',
    'replaceitem block 3 0 0 slot.container 0 apple 5',
  ]);
  expect(selection?.items).toMatchObject([{ id: 'apple', count: 5 }]);
});

it('selects nothing on the ground', () => {
  expect(selectFromAbove(['setblock 5 0 0 stone'])).toBeUndefined();
});

it('drops a selected block that an edit removed', () => {
  expect(
    resolveSelection(buildContent([]), { kind: 'block', position: { x: 3, y: 0, z: 0 } }),
  ).toBeUndefined();
});
