import {
  getDockedListHeight,
  getFloatingListFrame,
} from '../../../../src/features/editor/code/completion/listLayout';

const ROW_HEIGHT = 44;

function createCompletion({ left = 100, top = 0 } = {}) {
  return { items: Array(50).fill({}), anchor: { left, top, bottom: top + 20 } };
}

describe('the floating list', () => {
  const area = { width: 600, height: 600 };

  it('shows five rows below the caret', () => {
    expect(getFloatingListFrame(createCompletion({ top: 100 }), area, ROW_HEIGHT)).toMatchObject({
      top: 128,
      height: 228,
    });
  });

  it('moves above a caret near the bottom', () => {
    expect(getFloatingListFrame(createCompletion({ top: 560 }), area, ROW_HEIGHT)).toMatchObject({
      top: 324,
      height: 228,
    });
  });

  it('shows fewer rows of large text', () => {
    expect(getFloatingListFrame(createCompletion({ top: 280 }), area, 88).height).toBe(272);
  });

  it('stays inside the right edge', () => {
    expect(getFloatingListFrame(createCompletion({ left: 590 }), area, ROW_HEIGHT)).toMatchObject({
      left: 172,
      width: 420,
    });
  });

  it('gives way to the docked list in a short pane', () => {
    expect(
      getFloatingListFrame(createCompletion({ top: 50 }), { width: 600, height: 120 }, ROW_HEIGHT),
    ).toBeUndefined();
  });
});

it('docks a single row in a short pane', () => {
  expect(getDockedListHeight(createCompletion(), { width: 390, height: 120 }, ROW_HEIGHT)).toBe(52);
});
