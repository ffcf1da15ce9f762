import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { RegistryName } from '../../../core/catalog';
import type { ExpectedValue } from '../../../core/language';
import { formatChoices } from './formatCode';

const EXAMPLES_BY_TYPE: Partial<Record<ExpectedValue['type'], string>> = {
  axes: 'xz',
  blockStates: '["open_bit"=true]',
  duration: '5s',
  experience: '5L',
  filterGroup: '{name=value}',
  filterList: '{item=diamond}',
  itemComponents: '{"keep_on_death":{}}',
  propertyValue: 'true',
  rawtext: '{"rawtext":[{"text":"Hello"}]}',
  stateValue: '"north"',
};

/** Says what belongs at an offset. The sentence fits both a missing value and a wrong one. */
export function describeExpectedValue({ type, registry, keywords = [] }: ExpectedValue): MessageDescriptor {
  const example = EXAMPLES_BY_TYPE[type];
  if (example !== undefined) return msg`Write this part like ${example}`;
  switch (type) {
    case 'keyword':
    case 'boolean':
    case 'operator':
    case 'compareOperator':
      return msg`Use one of these here: ${{ choices: formatChoices(keywords) }}`;
    case 'integer':
    case 'wildcardInteger':
      return msg`A whole number goes here.`;
    case 'float':
    case 'relativeFloat':
      return msg`A number goes here.`;
    case 'integerRange':
      return msg`A whole number or a range goes here, like ${{ example: '1..5' }}.`;
    case 'position':
    case 'blockPosition':
      return msg`A position with three coordinates goes here, like ${{ example: '~ ~1 ~' }}.`;
    case 'target':
    case 'playerTarget':
    case 'wildcardTarget':
    case 'scoreHolder':
      return msg`A target goes here, like ${{ example: '@s' }}.`;
    case 'objective':
      return msg`The name of an objective goes here.`;
    case 'tag':
      return msg`The name of a tag goes here.`;
    case 'functionPath':
      return msg`The name of a function goes here.`;
    case 'message':
      return msg`Your message goes here.`;
    case 'command':
      return msg`A command goes here, like ${{ example: 'say hi' }}.`;
    default:
      return describeExpectedName(registry);
  }
}

function describeExpectedName(registry: RegistryName | undefined): MessageDescriptor {
  switch (registry) {
    case 'block':
      return msg`A block goes here, like ${{ example: 'stone' }}.`;
    case 'item':
      return msg`An item goes here, like ${{ example: 'diamond' }}.`;
    case 'entity':
      return msg`A mob or entity goes here, like ${{ example: 'pig' }}.`;
    case 'effect':
      return msg`An effect goes here, like ${{ example: 'speed' }}.`;
    case 'enchantment':
      return msg`An enchantment goes here, like ${{ example: 'sharpness' }}.`;
    default:
      return msg`A name goes here.`;
  }
}
