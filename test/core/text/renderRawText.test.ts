import { renderRawText } from '../../../src/core/text';

function renderComponents(...rawtext: unknown[]) {
  return renderRawText({ rawtext }, { resolveSelector: () => 'Robin', resolveScore: () => '7' });
}

it('joins its components', () => {
  expect(
    renderComponents({ selector: '@p' }, { text: ': ' }, { score: { name: '@p', objective: 'points' } }),
  ).toBe('Robin: 7');
});

it('fills sequential placeholders from a list', () => {
  expect(renderComponents({ translate: '%%s and %%s', with: ['a', 'b'] })).toBe('a and b');
});

it('fills numbered placeholders from rawtext', () => {
  expect(renderComponents({ translate: '%%2', with: { rawtext: [{ text: 'a' }, { selector: '@p' }] } })).toBe(
    'Robin',
  );
});

it('ignores malformed components', () => {
  expect(renderComponents(null, 5, { score: {} }, { text: 'ok' })).toBe('ok');
});
