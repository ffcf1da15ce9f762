import type { LineFix } from '../fix';
import { getRangeText, type TextRange } from '../textRange';
import { createInsertion, createReplacement, type FixTarget, markAsManual } from './lineFixes';

const COORDINATE_PATTERN = /[~^][^\s~^]*|[^\s~^]+/g;
const COMMA_SEPARATED_COORDINATES_PATTERN = /^[-+\d.~^, ]*,[-+\d.~^ ]*/;

export function proposeCompletePosition(target: FixTarget, range: TextRange): LineFix[] {
  const { text } = target;
  const [listedCoordinates] = COMMA_SEPARATED_COORDINATES_PATTERN.exec(text.slice(range.from)) ?? [];
  if (listedCoordinates) {
    const listRange = { from: range.from, to: range.from + listedCoordinates.length };
    return [
      createReplacement(target, listRange, listedCoordinates.replace(/, */g, ' '), {
        action: 'remove',
        text: ',',
      }),
    ];
  }
  const coordinateCount = getRangeText(text, range).match(COORDINATE_PATTERN)?.length ?? 0;
  const coordinate = text[range.from] === '^' ? ' ^' : ' ~';
  return [
    markAsManual(createInsertion(target, range.to, coordinate.repeat(Math.max(1, 3 - coordinateCount)))),
  ];
}

/** Offers the position with all of its `^` as `~`, and the reverse. */
export function proposeUniformPosition(target: FixTarget, range: TextRange): LineFix[] {
  const positionText = getRangeText(target.text, range);
  return ['^', '~'].map((prefix) =>
    markAsManual(createReplacement(target, range, positionText.replace(/[~^]/g, prefix))),
  );
}
