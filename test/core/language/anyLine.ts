import * as fc from 'fast-check';
import { mutateText } from '../../support/mutateText';
import { VALID_LINES } from './validLines';

const FRAGMENTS = [
  ...'[]{}",=!@~^#/\\:.-* \t“”–…\'§😀',
  '',
  'run ',
  'execute @a ~~~ ',
  ' 7',
  '@e[',
  '__proto__',
];
const EXTREME_NUMBERS = [
  '0',
  '-1',
  '0.0000001',
  '32768',
  '30000000',
  '2147483647',
  '-2147483648',
  '9007199254740993',
  '9'.repeat(400),
];
const INHERITED_PROPERTY_NAMES = ['constructor', '__proto__', 'toString'];

const validLine = fc.constantFrom(...VALID_LINES);

/** Generates a valid line in which some matches of `pattern` are replaced by one of `values`. */
function replaceMatches(pattern: RegExp, values: string[]) {
  const replacement = fc.option(fc.constantFrom(...values), { freq: 2 });
  return fc
    .tuple(validLine, fc.array(replacement, { minLength: 8, maxLength: 8 }))
    .map(([line, replacements]) => {
      let index = 0;
      return line.replace(pattern, (match) => replacements[index++] ?? match);
    });
}

export const anyLine = fc.oneof(
  { weight: 6, arbitrary: mutateText(validLine, FRAGMENTS) },
  { weight: 2, arbitrary: replaceMatches(/-?\d+|(?<=[~^])(?= )/g, EXTREME_NUMBERS) },
  { weight: 1, arbitrary: replaceMatches(/(?<=[ ="[{])[a-z_]+/gi, INHERITED_PROPERTY_NAMES) },
  { weight: 1, arbitrary: fc.string({ unit: 'binary' }).map((text) => text.replaceAll('\n', '')) },
);
