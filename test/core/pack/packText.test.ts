import { decodeText, encodeText } from '../../../src/core/pack/packText';

function saveEdit(previousText: string, text: string) {
  return Buffer.from(encodeText(text, Buffer.from(previousText))).toString();
}

it('decodes without the BOM', () => {
  expect(decodeText(Buffer.from('\ufeffsay §aé'))).toBe('say §aé');
});

it.each(['\n', '\r\n', '\r'])('decodes the line end %j as a line feed', (lineEnd) => {
  expect(decodeText(Buffer.from(`a${lineEnd}b`))).toBe('a\nb');
});

it('keeps CRLF in an edited file', () => {
  expect(saveEdit('a\r\nb', 'a\nb\nc')).toBe('a\r\nb\r\nc');
});

it.each(['a\nb', 'a', ''])('writes line feeds over %j', (previousText) => {
  expect(saveEdit(previousText, 'a\nb')).toBe('a\nb');
});

it('writes no BOM over a file that had one', () => {
  expect(saveEdit('\ufeffa', 'b')).toBe('b');
});
