import { clampValue } from '../../../../core/math/clampValue';
import type { CompletionStatus } from '../../../../editor-page/protocol';
import { spacing } from '../../../../ui/theme/tokens';

export const LIST_PADDING = spacing.xs;

/** The distance from the list's left edge to its labels. */
const LABEL_OFFSET = 56;
const MAX_DOCKED_ROW_COUNT = 3.5;
const MAX_FLOATING_ROW_COUNT = 5;
const MAX_FLOATING_WIDTH = 420;
/** The height that a docked list leaves for the code. */
const MIN_TEXT_HEIGHT = 96;

interface Area {
  readonly width: number;
  readonly height: number;
}

/** A long list ends in half a row, which shows that it scrolls. */
export function getDockedListHeight({ items }: CompletionStatus, area: Area, rowHeight: number): number {
  const fittingRowCount = Math.round((area.height - MIN_TEXT_HEIGHT) / rowHeight) - 0.5;
  return getListHeight(Math.max(1, Math.min(items.length, fittingRowCount, MAX_DOCKED_ROW_COUNT)), rowHeight);
}

/** Puts the list below the caret, or above it if more rows fit there. Returns undefined when too few fit. */
export function getFloatingListFrame(
  { items, anchor }: CompletionStatus,
  area: Area,
  rowHeight: number,
): (Area & { left: number; top: number }) | undefined {
  if (anchor.bottom < 0 || anchor.top > area.height) return undefined;
  const maxRowCount = Math.min(items.length, MAX_FLOATING_ROW_COUNT);
  const rowCountBelow = Math.min(maxRowCount, countFittingRows(area.height - anchor.bottom, rowHeight));
  const rowCountAbove = Math.min(maxRowCount, countFittingRows(anchor.top, rowHeight));
  const rowCount = Math.max(rowCountBelow, rowCountAbove);
  if (rowCount < Math.min(maxRowCount, 2)) return undefined;

  const width = Math.min(MAX_FLOATING_WIDTH, area.width - 2 * spacing.sm);
  const height = getListHeight(rowCount, rowHeight);
  const left = clampValue(anchor.left - LABEL_OFFSET, spacing.sm, area.width - width - spacing.sm);
  const top = rowCount === rowCountBelow ? anchor.bottom + spacing.sm : anchor.top - spacing.sm - height;
  return { left, top, width, height };
}

function countFittingRows(availableHeight: number, rowHeight: number): number {
  return Math.floor((availableHeight - 2 * (LIST_PADDING + spacing.sm)) / rowHeight);
}

function getListHeight(rowCount: number, rowHeight: number): number {
  return rowCount * rowHeight + 2 * LIST_PADDING;
}
