import { getTypography } from '../../../src/ui/theme/getTypography';

it('sets a Japanese title in the bold system font', () => {
  expect(getTypography('title', 'ja')).toEqual({ fontSize: 20, lineHeight: 26, fontWeight: '800' });
});

it('keeps code monospaced in Japanese', () => {
  expect(getTypography('code', 'ja').fontFamily).toBe('IBMPlexMono_400Regular');
});

it('sets a Russian title in Inter', () => {
  expect(getTypography('title', 'ru').fontFamily).toBe('Inter_800ExtraBold');
});
