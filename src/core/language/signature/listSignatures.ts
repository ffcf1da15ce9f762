import { findCommand, type GameVersion, getOverloads, type Overload, type Parameter } from '../../catalog';
import type { Signature } from './signatureHelp';

/** A longer list of keywords would push the other parameters out of a phone's signature bar. */
const MAX_KEYWORD_LIST_LENGTH = 32;

/** Lists every form of a command that the engine version selects. Empty for an unknown command. */
export function listSignatures(commandName: string, engineVersion: GameVersion): Signature[] {
  const command = findCommand(commandName);
  return command ? getOverloads(command, engineVersion).map((overload) => createSignature(overload)) : [];
}

export function createSignature({ parameters }: Overload, activeParameterIndex?: number): Signature {
  const parameterLabels = parameters.map(formatParameter);
  const hasActiveParameter = activeParameterIndex !== undefined && activeParameterIndex < parameters.length;
  return hasActiveParameter ? { parameterLabels, activeParameterIndex } : { parameterLabels };
}

function formatParameter(parameter: Parameter): string {
  const description = describeParameter(parameter);
  if (parameter.isOptional) return `[${description}]`;
  return parameter.keywords?.size === 1 ? description : `<${description}>`;
}

function describeParameter({ name, type, keywords }: Parameter): string {
  switch (type) {
    case 'keyword': {
      const keywordList = [...(keywords?.keys() ?? [])].join('|');
      return keywordList.length <= MAX_KEYWORD_LIST_LENGTH ? keywordList : name;
    }
    case 'boolean':
      return `${name}: true|false`;
    case 'blockPosition':
    case 'position':
      return `${name}: x y z`;
    case 'executeChain':
      return '…';
    default:
      return name;
  }
}
