import type { Parameter } from '../../catalog';
import type { Argument, BlockNode, ValueNode } from '../syntaxTree';
import { getSimpleValueReader } from './getSimpleValueReader';
import type { LineReader } from './LineReader';
import { readBlockStates } from './readBlockStates';
import { readJson } from './readJson';
import { readMessage } from './readMessage';
import { readPosition } from './readPosition';
import { readName, readWildcard } from './readScalars';
import { readSelector } from './readSelector';

/**
 * Reads a command's argument, or returns undefined when the text is not of the parameter's type. A value that
 * starts with `@`, a bracket or a quote is always returned, and its errors are reported to the reader.
 */
export type ValueReader = (
  reader: LineReader,
  parameter: Parameter,
  previousArguments: readonly Argument[],
) => ValueNode | undefined;

/** Selects the function that reads `parameter`. The grammar calls this once per edge. */
export function getValueReader(parameter: Parameter): ValueReader {
  switch (parameter.type) {
    case 'target':
    case 'playerTarget':
      return (reader) => readSelector(reader) ?? readName(reader);
    case 'scoreHolder':
    case 'wildcardTarget':
      return (reader) => readSelector(reader) ?? readWildcard(reader) ?? readName(reader);
    case 'blockPosition':
    case 'position':
      return readPosition;
    case 'identifier':
      return parameter.registry === 'block' ? readBlock : readName;
    case 'blockStates':
      return (reader, _parameter, previousArguments) => {
        const block = previousArguments.at(-1)?.value;
        return readBlockStates(reader, block?.kind === 'block' ? block.name : '');
      };
    case 'rawtext':
    case 'itemComponents':
      return readJson;
    case 'message':
      return readMessage;
    default:
      return getSimpleValueReader(parameter);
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
