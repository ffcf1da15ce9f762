import type { NamedFile } from '../../src/core/pack/packFiles';
import type { Sharing } from '../../src/services/sharing/Sharing';

/** A download stands in for the share sheet. */
export class DownloadSharing implements Sharing {
  readonly canOpenGame = false;

  async shareFile({ name, bytes }: NamedFile): Promise<void> {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([new Uint8Array(bytes)], { type: 'application/octet-stream' }));
    link.download = name;
    link.click();
    URL.revokeObjectURL(link.href);
  }

  shareText(text: string): Promise<void> {
    return this.shareFile({ name: 'message.txt', bytes: new TextEncoder().encode(text) });
  }

  async openInGame(): Promise<'gameUnavailable'> {
    return 'gameUnavailable';
  }
}
