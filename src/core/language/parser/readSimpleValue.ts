import type { ValueNode, ValueParameter } from '../syntaxTree';
import { createTokenPattern, type LineReader } from './LineReader';
import { readRelativeFloat } from './readPosition';
import {
  FLOAT_PATTERN,
  INTEGER_PATTERN,
  readKeyword,
  readName,
  readNumber,
  readRange,
  readString,
  readSuffixedInteger,
  readWildcard,
} from './readScalars';

const DURATION_PATTERN = createTokenPattern(/[-+]?\d+[tsdTSD]/);
const LEVELS_PATTERN = createTokenPattern(/[-+]?\d+[lL]/);

/** Reads a value of one token, which may stand in a command or in a selector. */
export function readSimpleValue(reader: LineReader, parameter: ValueParameter): ValueNode | undefined {
  switch (parameter.type) {
    case 'integer':
      return readNumber(reader, INTEGER_PATTERN);
    case 'float':
      return readNumber(reader, FLOAT_PATTERN);
    case 'integerRange':
      return readRange(reader);
    case 'relativeFloat':
      return readRelativeFloat(reader);
    case 'wildcardInteger':
      return readWildcard(reader) ?? readNumber(reader, INTEGER_PATTERN);
    case 'duration':
      return readSuffixedInteger(reader, DURATION_PATTERN);
    case 'experience':
      return readSuffixedInteger(reader, LEVELS_PATTERN);
    case 'propertyValue':
      return readRange(reader) ?? readString(reader);
    case 'functionPath':
    case 'tag':
      return readString(reader);
    case 'string':
      return parameter.name === 'seed' ? readString(reader) : readName(reader);
    default:
      return parameter.keywords ? readKeyword(reader, parameter) : readName(reader);
  }
}
