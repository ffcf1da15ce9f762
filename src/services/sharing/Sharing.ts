import type { NamedFile } from '../../core/pack/packFiles';

/** In window coordinates. On an iPad the share sheet is a popover that points at this rectangle. */
export interface ShareAnchor {
  readonly x: number;
  readonly y: number;
  readonly width: number;
  readonly height: number;
}

/** Hands a file or text to another app. */
export interface Sharing {
  /** False on iOS, where the game is a target in the share sheet. */
  readonly canOpenGame: boolean;

  /** Also resolves when the user dismisses the share sheet: neither platform reports the choice. */
  shareFile(file: NamedFile, anchor?: ShareAnchor): Promise<void>;

  shareText(text: string): Promise<void>;

  /** Resolves when the user returns from the game. */
  openInGame(file: NamedFile): Promise<'opened' | 'gameUnavailable'>;
}
