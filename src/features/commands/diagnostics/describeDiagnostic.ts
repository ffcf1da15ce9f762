import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { formatVersion, type RegistryName } from '../../../core/catalog';
import type { Problem, SelectorReason } from '../../../core/language';
import { describeExpectedValue } from './describeExpectedValue';
import { formatChoices, shortenText } from './formatCode';

/** Explains a diagnostic in words that a young player can act on. Code stays in placeholders, untranslated. */
export function describeDiagnostic(problem: Problem): MessageDescriptor {
  const name = 'name' in problem ? shortenText(problem.name) : '';
  switch (problem.code) {
    case 'unknownCommand':
      return msg`There is no command called ${name}.`;
    case 'unknownIdentifier':
      return describeUnknownIdentifier(problem.registry, name);
    case 'itemAsBlock':
      return msg`${name} is an item, and this needs a block.`;
    case 'unknownFunction':
      return msg`There is no function called ${name}.`;
    case 'unknownObjective':
      return msg`This pack adds the objective ${{ similarName: shortenText(problem.similarName) }}, but not ${name}.`;
    case 'forbiddenCommand':
      return msg`A function is not allowed to run ${name}.`;
    case 'unsummonableEntity':
      return msg`A command cannot summon ${name}.`;

    case 'missingArgument':
    case 'invalidArgument':
      return describeExpectedValue(problem.expected);
    case 'extraArgument':
      return msg`The command does not expect this part.`;
    case 'missingRun':
      return msg`Write ${{ keyword: 'run' }} before this command.`;
    case 'incompletePosition':
      return describeExpectedValue({ type: 'position' });
    case 'mixedCoordinates':
      return msg`Use ^ for all three coordinates, or for none of them.`;
    case 'badSelector':
      return describeBadSelector(problem.reason, name);
    case 'playersOnly':
      return msg`This command works only on players, so use a target like ${{ example: '@a' }}.`;
    case 'tooManyTargets':
      return msg`Pick just one target here, like ${{ example: '@p' }}.`;
    case 'missingNamespace':
      return msg`Start this name with your own prefix, like ${{ example: 'demo:start' }}.`;

    case 'unknownKey':
      if (problem.choices.length === 0) return describeDiagnostic({ code: 'extraArgument' });
      return describeExpectedValue({ type: 'keyword', keywords: problem.choices });
    case 'repeatedKey':
      return msg`You can use ${name} only once here.`;
    case 'missingKey':
      return msg`This part also needs ${name}.`;
    case 'unknownBlockState':
      if (problem.choices.length === 0) return msg`The block ${{ block: problem.block }} has no states.`;
      return msg`The block ${{ block: problem.block }} has only these states: ${{ choices: formatChoices(problem.choices) }}`;
    case 'invalidBlockState':
      return describeExpectedValue({ type: 'keyword', keywords: problem.choices });

    case 'numberTooSmall':
      return msg`This number must be at least ${{ limit: problem.limit }}.`;
    case 'numberTooLarge':
      return msg`This number can be at most ${{ limit: problem.limit }}.`;
    case 'reversedRange':
      return msg`The minimum is bigger than the maximum, so swap them.`;
    case 'negativeExperience':
      return msg`Only levels can be taken away, like ${{ example: '-5L' }}.`;
    case 'outsideWorld':
      return msg`This is outside the world. Blocks fit between heights ${{ min: problem.min }} and ${{ max: problem.max }}.`;
    case 'volumeTooLarge':
      return msg`This area has ${plural({ count: problem.volume }, { one: '# block', other: '# blocks' })}, but one command can change only ${plural({ limit: problem.limit }, { one: '# block', other: '# blocks' })}.`;
    case 'cloneOverlap':
      return msg`The copy overlaps the original. Move it, or use ${{ keyword: 'replace force' }}.`;
    case 'structureTooWide':
      return msg`A structure can be at most ${plural({ count: problem.limit }, { one: '# block', other: '# blocks' })} wide.`;
    case 'tickingAreaTooLarge':
      return msg`A ticking area can cover at most ${plural({ count: problem.limit }, { one: '# chunk', other: '# chunks' })}, so make this one smaller.`;
    case 'tooManyCommands':
      return msg`The game stops here. One call can run only ${plural({ count: problem.limit }, { one: '# command', other: '# commands' })}.`;

    case 'unbalancedBrace':
      return msg`Close this ${{ opening: problem.opening }} with a matching ${{ closing: problem.closing }}`;
    case 'missingSymbol':
      return msg`The symbol ${{ symbol: problem.symbol }} is missing here.`;
    case 'missingQuotes':
      return msg`Put this in double quotes.`;
    case 'trailingComma':
      return msg`Remove this comma, because nothing comes after it.`;
    case 'leadingSlash':
      return msg`In a function, commands start without a slash.`;
    case 'trailingComment':
      return msg`A comment needs a line of its own.`;
    case 'smartPunctuation':
      if (/[\s\u200b]/.test(problem.character))
        return msg`There is an invisible character here that the game cannot read.`;
      return msg`The keyboard typed a fancy ${{ character: problem.character }} here, but the game needs the plain one.`;

    case 'missingRawtext':
      return describeExpectedValue({ type: 'rawtext' });
    case 'jsonInTitle':
      return msg`Players would see these brackets, so use ${{ command: 'titleraw' }} instead.`;
    case 'invalidJsonValue':
      return msg`Write this part like ${{ example: problem.example }}`;
    case 'invalidJson':
      return msg`Check the quotes, commas and backslashes around this part.`;
    case 'invalidTickJson':
      return msg`Write this file like ${{ example: '{"values":["main"]}' }}`;
    case 'jsonTooDeep':
      return msg`This has too many brackets inside each other.`;
    case 'lineTooLong':
      return msg`This line is too long to check, so split it into shorter commands.`;

    case 'javaCommand':
      return describeJavaOnlyName(name);
    case 'javaIdentifier':
      return msg`That name is from Java Edition, and Bedrock calls it ${{ name: problem.bedrockName }}.`;
    case 'javaSyntax':
      return msg`This is written for Java Edition, and Bedrock writes it differently.`;
    case 'javaData':
      return msg`This extra data works only in Java Edition.`;

    case 'oldExecute':
      return msg`This is the old way. The new way is: ${{ example: 'execute as @a run say hi' }}`;
    case 'oldStateSeparator':
      return msg`This is the old way. The new way is: ${{ example: '["open_bit"=true]' }}`;
    case 'oldBlockData':
      return msg`Blocks no longer take a number after their name.`;
    case 'oldOverload':
      return msg`This way of writing the command works only in older packs.`;
    case 'newSyntax':
    case 'newFeature':
      return msg`This needs game version ${{ version: formatVersion(problem.version) }}, but the pack is set to an older one.`;
  }
}

function describeUnknownIdentifier(registry: RegistryName, name: string): MessageDescriptor {
  switch (registry) {
    case 'block':
      return msg`There is no block called ${name}.`;
    case 'item':
    case 'tool':
      return msg`There is no item called ${name}.`;
    case 'entity':
      return msg`There is no mob or entity called ${name}.`;
    case 'effect':
      return msg`There is no effect called ${name}.`;
    case 'enchantment':
      return msg`There is no enchantment called ${name}.`;
    default:
      return msg`The game does not know the name ${name}.`;
  }
}

function describeBadSelector(reason: SelectorReason, name: string): MessageDescriptor {
  switch (reason) {
    case 'unknownVariable':
      return msg`${name} is not a selector, so use one of these: ${{ choices: '@s, @p, @a, @r, @e' }}`;
    case 'unknownKey':
      return msg`Selectors have no filter called ${name}.`;
    case 'javaKey':
      return describeJavaOnlyName(name);
    case 'negatedKey':
      return msg`You cannot use ${{ code: '!' }} with ${name}.`;
    case 'typeOnPlayers':
      return msg`${name} always picks players, so it cannot use ${{ key: 'type' }}.`;
    case 'emptyBrackets':
      return msg`Put a filter in these brackets, or remove them.`;
  }
}

function describeJavaOnlyName(name: string): MessageDescriptor {
  return msg`Only Java Edition has ${name}.`;
}
