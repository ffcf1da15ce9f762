import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { formatChatMessage, type SimulationResult } from '../../../core/simulator';
import { spacing } from '../../../ui';
import { OverlayPanel } from '../controls/OverlayPanel';
import { HudText } from './HudText';

export interface ChatOverlayProps {
  readonly result: SimulationResult;
  readonly maxMessageCount: number;
}

/** The action bar, and the latest chat messages that the player received. */
export function ChatOverlay({
  result: { chat, player, screenText },
  maxMessageCount,
}: ChatOverlayProps): ReactNode {
  const { t } = useLingui();
  const messages = chat
    .filter(({ recipientNames }) => recipientNames.some((name) => name === player.name))
    .slice(-maxMessageCount);
  return (
    <>
      {screenText.actionbar !== undefined && (
        <OverlayPanel style={[styles.panel, styles.actionBar]}>
          <HudText align="center" numberOfLines={4} text={screenText.actionbar} />
        </OverlayPanel>
      )}
      {messages.length > 0 && (
        <OverlayPanel role="log" aria-label={t`Chat`} style={[styles.panel, styles.chat]}>
          {messages.map((message, messageIndex) => (
            <HudText key={messageIndex} numberOfLines={2} text={formatChatMessage(message)} />
          ))}
        </OverlayPanel>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  panel: {
    maxWidth: '100%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    pointerEvents: 'none',
  },
  actionBar: { alignSelf: 'center' },
  chat: { alignSelf: 'flex-start' },
});
