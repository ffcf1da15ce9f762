import { useLingui } from '@lingui/react/macro';
import { useWindowDimensions } from 'react-native';
import type { NamedFile } from '../../core/pack/packFiles';
import { useServices } from '../../services/Services';
import { size, spacing, useToast } from '../../ui';
import { useRecordEvent } from '../telemetry';

export type ExportTarget = 'shareSheet' | 'game';

const FOOTER_HEIGHT = size.touchTarget + spacing.xxl;

/** Returns a function that hands a file to another app, and tells the user when that fails. */
export function useSendFile(): (file: NamedFile, target: ExportTarget) => Promise<void> {
  const { t } = useLingui();
  const { sharing } = useServices();
  const showToast = useToast();
  const recordEvent = useRecordEvent();
  const { width, height } = useWindowDimensions();

  return async function sendFile(file, target) {
    try {
      if (target === 'shareSheet') {
        await sharing.shareFile(file, { x: 0, y: height - FOOTER_HEIGHT, width, height: FOOTER_HEIGHT });
      } else if ((await sharing.openInGame(file)) === 'gameUnavailable') {
        recordEvent({ name: 'export_failed', reason: 'gameUnavailable' });
        showToast({
          tone: 'error',
          message: t`Minecraft was not found on this device. Share the file instead.`,
        });
      }
    } catch {
      recordEvent({ name: 'export_failed', reason: 'sharingFailed' });
      showToast({ tone: 'error', message: t`The file could not be shared. Try again.` });
    }
  };
}
