import { Directory, File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { NamedFile } from '../../core/pack/packFiles';
import type { ShareAnchor, Sharing } from './Sharing';

/** With a zip type, receiving apps rename the file to .zip and the game is not offered. */
const MIME_TYPE = 'application/octet-stream';
const FLAG_GRANT_READ_URI_PERMISSION = 1;

/** expo-intent-launcher ignores `packageName` unless `className` comes with it. */
const GAME_ACTIVITY = {
  packageName: 'com.mojang.minecraftpe',
  className: 'com.mojang.minecraftpe.MainActivity',
};

export class DeviceSharing implements Sharing {
  readonly canOpenGame = Platform.OS === 'android';

  async shareFile(file: NamedFile, anchor?: ShareAnchor): Promise<void> {
    const { uri } = await writeCacheFile(file);
    await shareAsync(uri, { anchor, mimeType: Platform.select({ android: MIME_TYPE }) });
  }

  async shareText(text: string): Promise<void> {
    await Share.share({ message: text });
  }

  async openInGame(file: NamedFile): Promise<'opened' | 'gameUnavailable'> {
    const { contentUri } = await writeCacheFile(file);
    try {
      await startActivityAsync('android.intent.action.VIEW', {
        ...GAME_ACTIVITY,
        data: contentUri,
        type: MIME_TYPE,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      });
      return 'opened';
    } catch {
      return 'gameUnavailable';
    }
  }
}

/** The receiving app may read the file at any later time, so removing it is left to the system. */
async function writeCacheFile({ name, bytes }: NamedFile): Promise<File> {
  const file = new File(new Directory(Paths.cache, 'exports'), name);
  file.create({ intermediates: true, overwrite: true });
  await file.write(bytes);
  return file;
}
