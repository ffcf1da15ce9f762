import type { CoordinateNode, PositionNode, ValueParameter } from '../syntaxTree';
import type { LineReader } from './LineReader';
import { FLOAT_PATTERN } from './readScalars';

/** Reads three coordinates. With fewer, returns undefined and leaves the reader at the missing one. */
export function readPosition(reader: LineReader, parameter: ValueParameter): PositionNode | undefined {
  const x = readCoordinate(reader);
  const y = x && readNextAxis(reader, parameter, 1);
  const z = y && readNextAxis(reader, parameter, 2);
  return x && y && z && { kind: 'position', from: x.from, to: z.to, x, y, z };
}

/** Reads a number, `~` or `~n`. */
export function readRelativeFloat(reader: LineReader): CoordinateNode | undefined {
  return reader.text[reader.offset] === '^' ? undefined : readCoordinate(reader);
}

function readNextAxis(
  reader: LineReader,
  parameter: ValueParameter,
  axisIndex: number,
): CoordinateNode | undefined {
  const from = reader.skipSpaces();
  if (reader.caret && reader.isAfterSpace()) {
    reader.getCaretInToken()?.expectations.push({ kind: 'value', from, parameter, axisIndex });
  }
  return readCoordinate(reader);
}

function readCoordinate(reader: LineReader): CoordinateNode | undefined {
  const { text, offset: from } = reader;
  const prefix = text[from];
  const mode = prefix === '~' ? 'relative' : prefix === '^' ? 'local' : 'absolute';
  if (mode !== 'absolute') reader.offset++;
  // A bare `~` or `^` is frequent, and needs no pattern.
  const digits = text[reader.offset] === ' ' ? '' : reader.readPattern(FLOAT_PATTERN);
  if (reader.offset === from) return undefined;
  const hasDecimalPoint = digits !== '' && digits.includes('.');
  return {
    kind: 'coordinate',
    from,
    to: reader.offset,
    mode,
    value: digits === '' ? 0 : Number(digits),
    hasDecimalPoint,
  };
}
