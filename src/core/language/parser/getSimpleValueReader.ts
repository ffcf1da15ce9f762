import type { ValueNode, ValueParameter } from '../syntaxTree';
import { createTokenPattern, type LineReader } from './LineReader';
import { readRelativeFloat } from './readPosition';
import {
  readFloat,
  readInteger,
  readKeyword,
  readName,
  readRange,
  readString,
  readSuffixedInteger,
  readWildcard,
} from './readScalars';

const DURATION_PATTERN = createTokenPattern(/[-+]?\d+[tsdTSD]/);
const LEVELS_PATTERN = createTokenPattern(/[-+]?\d+[lL]/);

export type SimpleValueReader = (reader: LineReader, parameter: ValueParameter) => ValueNode | undefined;

/** Selects the function that reads a value of one token, which may stand in a command or in a selector. */
export function getSimpleValueReader({
  name,
  type,
  keywords,
}: Omit<ValueParameter, 'isOptional'>): SimpleValueReader {
  switch (type) {
    case 'integer':
      return readInteger;
    case 'float':
      return readFloat;
    case 'integerRange':
      return readRange;
    case 'relativeFloat':
      return readRelativeFloat;
    case 'wildcardInteger':
      return (reader) => readWildcard(reader) ?? readInteger(reader);
    case 'duration':
      return (reader) => readSuffixedInteger(reader, DURATION_PATTERN);
    case 'experience':
      return (reader) => readSuffixedInteger(reader, LEVELS_PATTERN);
    case 'propertyValue':
      return (reader) => readRange(reader) ?? readString(reader);
    case 'functionPath':
    case 'tag':
      return readString;
    case 'string':
      return name === 'seed' ? readString : readName;
    default:
      return keywords ? readKeyword : readName;
  }
}
