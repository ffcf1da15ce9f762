import type { NamedFile } from '../../src/core/pack/packFiles';
import type { Sharing } from '../../src/services/sharing/Sharing';

export class MemorySharing implements Sharing {
  canOpenGame = false;
  isGameInstalled = true;
  readonly sharedFiles: NamedFile[] = [];
  readonly sharedTexts: string[] = [];
  readonly filesOpenedInGame: NamedFile[] = [];

  async shareFile(file: NamedFile): Promise<void> {
    this.sharedFiles.push(file);
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async openInGame(file: NamedFile): Promise<'opened' | 'gameUnavailable'> {
    if (!this.isGameInstalled) return 'gameUnavailable';
    this.filesOpenedInGame.push(file);
    return 'opened';
  }
}
