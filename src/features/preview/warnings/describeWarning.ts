import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { MAX_FILL_VOLUME, MAX_WORLD_Y, MIN_WORLD_Y } from '../../../core/catalog/gameLimits';
import {
  isPreviewNotice,
  MAX_BLOCK_COUNT,
  MAX_CALL_DEPTH,
  MAX_ENTITY_COUNT,
  type GameFailure,
  type PreviewNotice,
  type WarningDetail,
} from '../../../core/simulator';

export function describeWarning(warning: WarningDetail): MessageDescriptor {
  return isPreviewNotice(warning) ? describePreviewNotice(warning) : describeGameFailure(warning);
}

function describeGameFailure(failure: GameFailure): MessageDescriptor {
  switch (failure.code) {
    case 'syntaxError':
      return msg`This line has an error, so the preview skips it. The game would not load this file.`;
    case 'invalidTickJson':
      return msg`This file has an error, so no tick function runs.`;
    case 'missingFunction':
      return msg`There is no function called ${{ name: failure.functionName }}.`;
    case 'commandLimit':
      return msg`The game stops here. One call can run only ${plural({ count: failure.limit }, { one: '# command', other: '# commands' })}.`;
    case 'fillTooLarge':
      return msg`This area has ${plural({ count: failure.volume }, { one: '# block', other: '# blocks' })}. The game can fill only ${plural({ limit: MAX_FILL_VOLUME }, { one: '# block', other: '# blocks' })} at once.`;
    case 'regionTooLarge':
      return msg`This area is too big for one command. Split it into smaller parts.`;
    case 'cloneOverlap':
      return msg`The copy overlaps the original. Move it, or use ${{ keyword: 'force' }}.`;
    case 'outsideWorld':
      return msg`This is outside the world. Blocks fit between heights ${{ min: MIN_WORLD_Y }} and ${{ max: MAX_WORLD_Y }}.`;
    case 'noTarget':
      return msg`Nobody in the preview matches this target.`;
    case 'tooManyTargets':
      return msg`This needs one target, but several match.`;
    case 'missingObjective':
      return msg`The objective ${{ name: failure.objective }} has not been added yet.`;
    case 'duplicateObjective':
      return msg`The objective ${{ name: failure.objective }} already exists.`;
    case 'missingScore':
      return msg`${{ holder: failure.holderName }} has no score in ${{ name: failure.objective }} yet.`;
    case 'invalidRange':
      return msg`Put the smaller number first.`;
    case 'invalidNumber':
      return msg`The game does not accept this number here.`;
    case 'notContainer':
      return msg`The block at this position cannot hold items.`;
    case 'invalidSlot':
      return msg`There is no slot ${{ index: failure.slotIndex }} here. Slots count from 0.`;
    case 'tickingAreaLimit':
      return msg`A world can have 10 ticking areas, each with up to 100 chunks.`;
    case 'duplicateTickingArea':
      return msg`The ticking area ${{ name: failure.name }} already exists.`;
  }
}

function describePreviewNotice(notice: PreviewNotice): MessageDescriptor {
  switch (notice.code) {
    case 'unsupportedCommand':
      return msg`The preview cannot show ${{ name: notice.commandName }}. It still works in the game.`;
    case 'unsupportedSelectorKey':
      return msg`The preview cannot show ${{ name: notice.key }}. It still works in the game.`;
    case 'otherDimension':
      return msg`The preview has blocks only in the Overworld.`;
    case 'cycle':
      return msg`${{ name: notice.functionName }} keeps calling itself. The preview stops ${plural({ count: MAX_CALL_DEPTH }, { one: '# call', other: '# calls' })} deep.`;
    case 'depthLimit':
      return msg`The preview stops ${plural({ count: MAX_CALL_DEPTH }, { one: '# call', other: '# calls' })} deep. The game goes on.`;
    case 'blockLimit':
      return msg`The preview shows only ${plural({ count: MAX_BLOCK_COUNT }, { one: '# block', other: '# blocks' })}. The game places them all.`;
    case 'chunkLimit':
      return msg`These blocks are too spread out for the preview to show them all.`;
    case 'entityLimit':
      return msg`The preview shows only ${plural({ count: MAX_ENTITY_COUNT }, { one: '# entity', other: '# entities' })}. The game summons them all.`;
    case 'workLimit':
      return msg`The preview stopped here because there is too much to run.`;
  }
}
