import type { Parameter } from '../../catalog';
import type { Argument, BlockNode, ValueNode } from '../syntaxTree';
import type { LineReader } from './LineReader';
import { readBlockStates } from './readBlockStates';
import { readJson } from './readJson';
import { readMessage } from './readMessage';
import { readPosition } from './readPosition';
import { readName, readWildcard } from './readScalars';
import { readSelector } from './readSelector';
import { readSimpleValue } from './readSimpleValue';

/**
 * Reads a command's argument, or returns undefined when the text is not of the parameter's type. A value that
 * starts with `@`, a bracket or a quote is always returned, and its errors are reported to the reader.
 */
export function readValue(
  reader: LineReader,
  parameter: Parameter,
  previousArguments: readonly Argument[],
): ValueNode | undefined {
  switch (parameter.type) {
    case 'target':
    case 'playerTarget':
      return readSelector(reader) ?? readName(reader);
    case 'scoreHolder':
    case 'wildcardTarget':
      return readSelector(reader) ?? readWildcard(reader) ?? readName(reader);
    case 'objective':
      return readName(reader);
    case 'blockPosition':
    case 'position':
      return readPosition(reader, parameter);
    case 'identifier':
      return parameter.registry === 'block' ? readBlock(reader) : readName(reader);
    case 'blockStates': {
      const block = previousArguments.at(-1)?.value;
      return readBlockStates(reader, block?.kind === 'block' ? block.name : '');
    }
    case 'rawtext':
    case 'itemComponents':
      return readJson(reader, parameter);
    case 'message':
      return readMessage(reader);
    default:
      return readSimpleValue(reader, parameter);
  }
}

function readBlock(reader: LineReader): BlockNode | undefined {
  const name = readName(reader);
  if (!name) return undefined;
  return {
    kind: 'block',
    from: name.from,
    to: name.to,
    name: name.value,
    dataValue: undefined,
    states: undefined,
  };
}
