import type { SourceLocation } from './SimulationResult';

export type SimulationWarning = SourceLocation & WarningDetail;

export type WarningDetail = GameFailure | PreviewNotice;

/** The command would fail in the game too. */
export type GameFailure =
  | { readonly code: 'syntaxError' }
  | { readonly code: 'invalidTickJson' }
  | { readonly code: 'missingFunction'; readonly functionName: string }
  | { readonly code: 'commandLimit'; readonly limit: number }
  | { readonly code: 'fillTooLarge'; readonly volume: number }
  | { readonly code: 'regionTooLarge'; readonly volume: number }
  | { readonly code: 'cloneOverlap' }
  | { readonly code: 'outsideWorld' }
  | { readonly code: 'noTarget' }
  | { readonly code: 'tooManyTargets' }
  | { readonly code: 'missingObjective'; readonly objective: string }
  | { readonly code: 'duplicateObjective'; readonly objective: string }
  | { readonly code: 'missingScore'; readonly objective: string; readonly holderName: string }
  | { readonly code: 'invalidRange' }
  | { readonly code: 'invalidNumber' }
  | { readonly code: 'notContainer' }
  | { readonly code: 'invalidSlot'; readonly slotIndex: number }
  | { readonly code: 'tickingAreaLimit' }
  | { readonly code: 'duplicateTickingArea'; readonly name: string };

/** The preview differs from the game here. */
export type PreviewNotice =
  | { readonly code: 'unsupportedCommand'; readonly commandName: string }
  | { readonly code: 'unsupportedSelectorKey'; readonly key: string }
  | { readonly code: 'otherDimension' }
  | { readonly code: 'cycle'; readonly functionName: string }
  | { readonly code: 'depthLimit' }
  | { readonly code: 'blockLimit' }
  | { readonly code: 'chunkLimit' }
  | { readonly code: 'entityLimit' }
  | { readonly code: 'workLimit' };

const PREVIEW_NOTICE_CODES: Record<PreviewNotice['code'], true> = {
  unsupportedCommand: true,
  unsupportedSelectorKey: true,
  otherDimension: true,
  cycle: true,
  depthLimit: true,
  blockLimit: true,
  chunkLimit: true,
  entityLimit: true,
  workLimit: true,
};

export function isPreviewNotice(warning: WarningDetail): warning is PreviewNotice {
  return warning.code in PREVIEW_NOTICE_CODES;
}
