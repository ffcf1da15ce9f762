import { parseFormattedText, stripFormatting } from '../../../src/core/text';

it('starts a span at each colour code', () => {
  expect(parseFormattedText('a§cb')).toMatchObject([
    { text: 'a', color: undefined },
    { text: 'b', color: '#FF5555' },
  ]);
});

it('keeps bold across a colour change', () => {
  expect(parseFormattedText('§l§aGo')).toMatchObject([{ isBold: true, color: '#55FF55' }]);
});

it('clears every style at a reset', () => {
  expect(parseFormattedText('§c§o§rplain')).toMatchObject([{ color: undefined, isItalic: false }]);
});

it.each(['§zab', 'ab§', '§😀ab'])('drops the incomplete or unknown code in %s', (text) => {
  expect(stripFormatting(text)).toBe('ab');
});
